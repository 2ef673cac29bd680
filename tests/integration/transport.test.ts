import { Socket } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createNodeTransport } from '../../dev/fake-device/nodeTransport';
import { describeTransportContract } from '../support/transportContract';

describeTransportContract(createNodeTransport);

it.each(['192.0.2.1', '[2001:db8::1]', '127.0.0.1.invalid'])(
  'rejects %s as unreachable without opening a socket',
  async (hostname) => {
    const connect = vi.spyOn(Socket.prototype, 'connect').mockImplementation(() => {
      throw new Error(`Unexpected connection to ${hostname}`);
    });
    onTestFinished(() => connect.mockRestore());
    const request = { method: 'GET', headers: {}, certificateSha256: '', timeoutMs: 1000 };

    const result = createNodeTransport().sendRequest({ ...request, url: `https://${hostname}` });

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    expect(connect).not.toHaveBeenCalled();
  },
);
