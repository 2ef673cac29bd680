import path from 'node:path';

import { isGpuSupported } from '@nearbrush/protocol';

import { type Bridge, createBridge } from '../createBridge';
import type { Database } from '../database/openDatabase';
import { createWangpEngine } from '../engine/wangp/wangpEngine';
import { createPinIssuer } from '../pairing/pinIssuer';
import type { HardwareProbe } from '../system/hardwareProbe';
import { createSleepInhibitor } from '../system/sleepInhibitor';
import { createSystemProbe } from '../system/systemProbe';
import { formatEvent } from './eventMessages';
import { runMenu } from './menu';
import { formatPairingDisplay } from './pairingDisplay';
import type { RunOptions } from './runOptions';
import { hasTerminal, printEvent } from './terminal';
import { UserError } from './userError';

const STOP_TIMEOUT_MS = 30_000;

/** Serves phones until the user quits or `exitRequest` resolves. */
export async function runBridge(
  database: Database,
  options: RunOptions,
  exitRequest: Promise<void>,
) {
  const hardwareProbe = await createSystemProbe(options.host, options.wangpDirectory);
  const pinProvider = createPinIssuer();
  const sleepInhibitor = createSleepInhibitor(() =>
    printEvent('Could not keep this computer awake. Turn off sleep while jobs are waiting.'),
  );
  const updateSleepInhibitor = () => sleepInhibitor.setActive(bridge.hasUnfinishedJobs());

  const engine = createWangpEngine({
    ...options,
    stopTimeoutMs: STOP_TIMEOUT_MS,
    onEvent: (event) => printEvent(formatEvent(event)),
  });
  const bridge = await createBridge({
    database,
    mediaDirectory: path.join(options.dataDirectory, 'media'),
    engine,
    hardwareProbe,
    pinProvider,
    onEvent(event) {
      printEvent(formatEvent(event));
      // Recovery after a crash emits an event before `bridge` is assigned.
      setImmediate(updateSleepInhibitor);
    },
  });

  function showPairingCode() {
    const { certificateSha256 } = bridge;
    const addresses = hardwareProbe.listAddresses();
    const pin = pinProvider.issuePin();
    console.log(
      `\n${formatPairingDisplay({ addresses, port: options.port, certificateSha256, pin })}`,
    );
    console.log('This code pairs one phone, within 10 minutes.');
  }

  try {
    await startListening(bridge, options);
    updateSleepInhibitor();
    await printSummary(hardwareProbe, options.port);
    if (engine.state === 'starting') printEvent('WanGP is starting');
    if (options.shouldPair || !bridge.listDevices().some((device) => device.isPaired)) {
      showPairingCode();
    }
    await Promise.race([exitRequest, ...(hasTerminal() ? [runMenu(bridge, showPairingCode)] : [])]);
  } finally {
    // The worker aborts its job before WanGP ends, so the job is not counted as interrupted.
    await Promise.all([bridge.close(), engine.close()]);
  }
  printEvent(bridge.hasUnfinishedJobs() ? 'Stopped. Jobs continue at the next start.' : 'Stopped');
}

async function startListening(bridge: Bridge, { host, port }: RunOptions) {
  await bridge.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new UserError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Close the program that uses it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${code}). Choose another --host or --port.`,
    );
  });
}

async function printSummary(hardwareProbe: HardwareProbe, port: number) {
  const hardware = await hardwareProbe.getHardware();
  const { gpuName, vramGb, ramGb, freeDiskGb } = hardware;
  const [address = 'no network'] = hardwareProbe.listAddresses();
  const vram = vramGb > 0 ? ` (${vramGb} GB)` : '';
  console.log(`Nearbrush Bridge, using WanGP, on ${address}, port ${port}`);
  console.log(`${gpuName}${vram}, ${ramGb} GB RAM, ${freeDiskGb} GB free`);
  if (!isGpuSupported(hardware)) {
    console.log('Phones cannot pair with this computer: it needs an NVIDIA GPU or Apple Silicon.');
  }
}
