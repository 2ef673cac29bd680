import { formatBaseUrl } from '@nearbrush/protocol';
import { describe, expect, it, vi } from 'vitest';

import { editHost } from '../../../apps/mobile/src/services/hosts';
import { pairHostByCode } from '../../../apps/mobile/src/services/pairing';
import { waitUntil } from '../../support/bridgeClient';
import {
  generateAsset,
  getActiveConnection,
  getActiveHost,
  importPhoto,
  listAssets,
  listJobStates,
  pairPhone,
  refreshPhone,
  revokePhone,
  startHost,
  startPairedPhone,
  startPhone,
  submitJobs,
} from '../../support/phone';
import {
  holdResponses,
  installFakeClock,
  interceptRequests,
  mapHostnames,
  rejectWithCode,
} from '../../support/phoneFaults';

function recordConnectionStates(phone) {
  const states = new Set();
  phone.stores.connections.subscribe(() => states.add(getActiveConnection(phone).state));
  return states;
}

/** The host has the addresses `studio-wifi` and `studio-cable`, and is paired at the first. */
async function startHostWithTwoAddresses() {
  const host = await startHost({ addresses: ['studio-wifi', 'studio-cable'] });
  const phone = await startPhone();
  mapHostnames(phone, { 'studio-wifi': host });
  await pairHostByCode(phone.app, host.pairingCode);
  await phone.waitUntilIdle();
  return { phone, host };
}

it('allows 5 s for a JSON request and 30 s for a file', async () => {
  const { phone, host } = await startPairedPhone();
  const timeouts = new Set();
  phone.interceptors.sendRequest = (proceed, request) => {
    timeouts.add(`${request.url.includes('/media/') ? 'file' : 'JSON'} ${request.timeoutMs}`);
    return proceed(request);
  };

  await generateAsset(
    { phone, host },
    { kind: 'edit', sourceAssetId: (await importPhoto(phone)).id },
  );

  expect([...timeouts]).toEqual(['JSON 5000', 'file 30000']);
});

describe('a failed poll', () => {
  it.each([
    ['a refused connection', ({ host }) => host.setConnectionFault('refuse')],
    ['a timeout', ({ phone }) => interceptRequests(phone, /./, rejectWithCode('timeout'))],
    ['status 500', ({ host }) => host.failNextRequest('GET /v1/queue', 'internal_error')],
  ])('marks the host offline after %s, and changes no record', async (_, injectFault) => {
    const { phone, host } = await startPairedPhone();
    await submitJobs(phone);
    await phone.waitUntilIdle();
    const storedEntries = phone.device.getStoredEntries();
    await injectFault({ phone, host });

    await refreshPhone(phone);

    expect(getActiveConnection(phone).state).toBe('offline');
    expect(phone.device.getStoredEntries()).toEqual(storedEntries);
  });

  it('keeps a job at 40%, and shows it as done once the network returns', async () => {
    const { phone, host } = await startPairedPhone({ stepIntervalMs: undefined });
    host.resume();
    await submitJobs(phone, { mode: 'quality' });
    await waitUntil(() =>
      refreshPhone(phone).then(() => getActiveConnection(phone).runningJob?.progress === 40),
    );
    await host.setConnectionFault('refuse');
    await waitUntil(() => {
      host.engine.advanceStep();
      return !host.bridge.hasUnfinishedJobs();
    });

    await refreshPhone(phone);
    expect(listJobStates(phone)).toEqual(['running']);
    expect(getActiveConnection(phone)).toMatchObject({
      state: 'offline',
      runningJob: { progress: 40 },
    });

    await host.setConnectionFault(undefined);
    await refreshPhone(phone);
    expect(listJobStates(phone)).toEqual(['done']);
    expect(getActiveConnection(phone)).toMatchObject({ state: 'online', runningJob: undefined });
  });
});

describe('a revoked token', () => {
  it.each([
    ['a poll', refreshPhone],
    [
      'Submit',
      (phone) => expect(submitJobs(phone)).rejects.toMatchObject({ code: 'unauthorized' }),
    ],
  ])('is never reported as offline by %s', async (_, sendRequest) => {
    const { phone, host } = await startPairedPhone();
    await revokePhone(host);
    const states = recordConnectionStates(phone);

    await sendRequest(phone);

    await phone.waitUntilIdle();
    expect([...states]).toEqual(['unauthorized']);
  });

  it('does not affect a new pairing when its 401 arrives late', async () => {
    const { phone, host } = await startPairedPhone();
    await revokePhone(host);
    const releaseResponses = holdResponses(phone, /queue/);
    void refreshPhone(phone);
    await phone.waitUntilIdle();
    await pairPhone(phone, host);
    const states = recordConnectionStates(phone);

    await releaseResponses();

    expect([...states]).toEqual(['online']);
  });
});

describe('a request in flight while the phone is locked for 10 minutes', () => {
  it.each([
    ['a poll', /queue/],
    ['an enqueue', /jobs/],
  ])('repeats %s, with no failed job and no offline state', async (_, pattern) => {
    const { phone } = await startPairedPhone();
    const advanceClock = installFakeClock(phone);
    const states = recordConnectionStates(phone);
    const releaseResponses = holdResponses(phone, pattern);
    const submission = submitJobs(phone);
    await phone.waitUntilIdle();

    phone.app.poller.setForeground(false);
    await advanceClock(600_000);
    phone.app.poller.setForeground(true);
    await releaseResponses('timeout');

    expect(await submission).toBe('sent');
    expect(listJobStates(phone)).toEqual(['queued']);
    expect([...states]).toEqual(['online']);
  });
});

describe('a host that has moved', () => {
  it('is found at another of its addresses, which is then stored', async () => {
    const { phone, host } = await startHostWithTwoAddresses();
    mapHostnames(phone, { 'studio-cable': host });

    await refreshPhone(phone);

    expect(getActiveConnection(phone).state).toBe('online');
    await phone.launchApp();
    expect(getActiveHost(phone).baseUrl).toBe(formatBaseUrl('studio-cable', host.port));
  });

  it('keeps its token and gallery, and the bridge at its old address receives no request', async () => {
    const otherHost = await startHost();
    const handleOtherRequest = vi.fn();
    otherHost.bridge.server.server.on('request', handleOtherRequest);
    const { phone, host } = await startHostWithTwoAddresses();
    const asset = await generateAsset({ phone, host });
    const secrets = phone.device.getSecrets();
    const states = recordConnectionStates(phone);
    mapHostnames(phone, { 'studio-wifi': otherHost, 'studio-cable': host });

    await refreshPhone(phone);

    expect([...states]).toEqual(['online']);
    expect([phone.device.getSecrets(), listAssets(phone)]).toEqual([secrets, [asset]]);
    expect(handleOtherRequest).not.toHaveBeenCalled();
  });

  it('has the state certificate_mismatch once every address has failed', async () => {
    const { phone } = await startHostWithTwoAddresses();
    mapHostnames(phone, { 'studio-wifi': await startHost() });

    await refreshPhone(phone);

    expect(getActiveConnection(phone).state).toBe('certificate_mismatch');
  });

  it('takes an address typed by hand', async () => {
    const { phone, host } = await startPairedPhone();
    const changes = { name: 'Attic', baseUrl: formatBaseUrl('localhost', host.port) };

    await editHost(phone.app, getActiveHost(phone), changes);

    await phone.waitUntilIdle();
    expect(getActiveHost(phone)).toMatchObject(changes);
  });

  it('refuses a typed address at which another bridge answers', async () => {
    const { phone, host } = await startPairedPhone();
    const changes = { name: 'Attic', baseUrl: (await startHost()).baseUrl };

    await expect(editHost(phone.app, getActiveHost(phone), changes)).rejects.toMatchObject({
      code: 'certificate_mismatch',
    });
    expect(getActiveHost(phone).baseUrl).toBe(host.baseUrl);
  });
});
