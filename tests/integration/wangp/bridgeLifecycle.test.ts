import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { waitUntil } from '../../support/bridgeClient';
import { prepareBridgeProcess } from '../../support/bridgeProcess';
import { pairWithBridgeProcess } from '../../support/bridgeProcessClient';
import { isProcessRunning } from '../../support/fakeWangp';
import { startServer } from '../../support/loopbackServers';

let bridge;

beforeEach(async () => {
  bridge = await prepareBridgeProcess();
});

afterEach(() => bridge.close());

describe('with a running job', () => {
  let phone;
  let remoteId;
  let wangpPid;

  beforeEach(async () => {
    await bridge.start();
    phone = await pairWithBridgeProcess(bridge);
    remoteId = await phone.startPausedJob();
    wangpPid = bridge.fakeWangp.getPid();
    await waitUntil(bridge.isSleepInhibited);
  });

  afterEach(() => phone.close());

  it('keeps the queue and leaves no child process after Ctrl-C', async () => {
    expect(await bridge.stop('SIGINT')).toBe(0);
    expect(isProcessRunning(wangpPid)).toBe(false);
    await waitUntil(() => !bridge.isSleepInhibited());

    bridge.fakeWangp.resumeJobs();
    await bridge.start();
    expect(await phone.waitForFinalJob(remoteId)).toMatchObject({ state: 'done' });
    expect(bridge.getPin()).toBeUndefined();
  });

  it('allows sleep after SIGKILL, and ends the orphaned WanGP at the next start', async () => {
    await bridge.stop('SIGKILL');
    await waitUntil(() => !bridge.isSleepInhibited());
    expect(isProcessRunning(wangpPid)).toBe(true);

    await bridge.start();

    expect(isProcessRunning(wangpPid)).toBe(false);
  });
});

describe('refusing to start', () => {
  async function expectRefusal(flags: string[], expectedMessage: RegExp) {
    const output = expect.stringMatching(expectedMessage);
    expect(await bridge.runToExit(flags)).toEqual({ exitCode: 1, output });
  }

  it('names a port that is in use', async () => {
    const { port } = await startServer(createServer());

    await expectRefusal([`--port=${port}`], new RegExp(`Port ${port} is in use.*--port`));
  });

  it('leaves the WanGP of a bridge on the same data running', async () => {
    await bridge.start();

    await expectRefusal([], /^Another bridge is already using/);
    expect(isProcessRunning(bridge.fakeWangp.getPid())).toBe(true);
  });

  it('asks for an update of a WanGP that is too old', async () => {
    writeFileSync(path.join(bridge.dataDirectory, 'wgp.py'), 'WanGP_version = "9.9"');

    await expectRefusal([`--wangp-directory=${bridge.dataDirectory}`], /too old. Update it/);
  });

  it('asks for config.json when there is no terminal', async () => {
    rmSync(bridge.configFilePath);

    await expectRefusal([], /no terminal.*config\.json/);
  });
});
