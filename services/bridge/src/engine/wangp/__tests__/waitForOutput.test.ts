import { expect, it } from 'vitest';

import { EngineError } from '../../engine';
import { waitForOutput } from '../waitForOutput';

it('rejects with interrupted when WanGP cannot report on a job', async () => {
  const client = { pollJob: () => Promise.reject(new EngineError('engine_error', 'Tool error')) };

  const output = waitForOutput(client, 'job', new AbortController().signal, () => {});

  await expect(output).rejects.toMatchObject({ code: 'interrupted' });
});
