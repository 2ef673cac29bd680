import { describe, expect, it } from 'vitest';

import { createAppContext } from '../../../apps/mobile/src/services/context';
import { loadLaunchState } from '../../../apps/mobile/src/services/startup';
import { getConnection } from '../../../apps/mobile/src/stores/connections';
import { startPairedPhone } from '../../support/phone';

describe('launch', () => {
  it('finds the host online before the library has loaded', async () => {
    const { phone, host } = await startPairedPhone();
    const app = createAppContext(phone.app.device);
    await loadLaunchState(app);

    void app.poller.refreshHosts();
    await phone.waitUntilIdle();

    expect(getConnection(app.stores, host.id).state).toBe('online');
  });
});
