import { once } from 'node:events';
import { emitKeypressEvents, type Key } from 'node:readline';

import { confirm, select } from '@clack/prompts';

import type { Bridge } from '../createBridge';
import { describeError } from '../errors';
import type { Device } from '../pairing/deviceStore';
import {
  CancelledError,
  deferEvents,
  getAnswer,
  printEvent,
  stripControlCharacters,
} from './terminal';

const MENU = '[p] Pair a phone  [l] List phones  [r] Remove  [t] Transfer  [q] Quit';

/** Resolves when the user quits. */
export async function runMenu(bridge: Bridge, showPairingCode: () => void): Promise<void> {
  const actionsByKey: Record<string, (bridge: Bridge) => void | Promise<void>> = {
    p: showPairingCode,
    l: printDevices,
    r: removeDevice,
    t: transferDevice,
    return: () => undefined,
  };

  console.log(MENU);
  for (;;) {
    const { name = '', ctrl } = await readKey();
    if (name === 'q' || (ctrl && name === 'c')) return;
    const action = actionsByKey[name];
    if (!action) continue;

    console.log();
    await deferEvents(async () => action(bridge)).catch((error) => {
      if (!(error instanceof CancelledError)) printEvent(`That failed: ${describeError(error)}`);
    });
    console.log(MENU);
  }
}

async function readKey(): Promise<Key> {
  emitKeypressEvents(process.stdin);
  const [, key] = await once(process.stdin.setRawMode(true).resume(), 'keypress');
  return key;
}

function printDevices(bridge: Bridge) {
  console.log(bridge.listDevices().map(formatDevice).join('\n') || 'No phone is paired.');
}

async function removeDevice(bridge: Bridge) {
  if (bridge.listDevices().length === 0) return printDevices(bridge);

  const device = await askForDevice('Remove which phone?', bridge.listDevices());
  const options = [
    { value: false, label: 'Keep them on this computer' },
    { value: true, label: 'Erase them from this computer' },
  ];
  const purge = await getAnswer(select({ message: 'And its jobs, images and videos?', options }));
  await bridge.removeDevice(device.id, { purge });
}

async function transferDevice(bridge: Bridge) {
  const devices = bridge.listDevices();
  const listTargets = (source: Device) => devices.filter((to) => to.isPaired && to !== source);
  const sources = devices.filter((source) => listTargets(source).length > 0);
  if (sources.length === 0) return console.log('Pair the new phone first, then transfer to it.');

  const source = await askForDevice('Transfer from which phone?', sources);
  const target = await askForDevice('To which phone?', listTargets(source));
  const message = 'Move all its jobs, images and videos, and unpair the old phone?';
  if (!(await getAnswer(confirm({ message, initialValue: false })))) return;

  await bridge.transferDevice(source.id, target.id);
  printEvent(`Transferred everything from ${source.name} to ${target.name}`);
  // While it stayed paired, the source would show its transferred jobs as queued indefinitely.
  if (source.isPaired) await bridge.removeDevice(source.id, { purge: false });
}

function askForDevice(question: string, devices: Device[]): Promise<Device> {
  const options = devices.map((device) => ({ value: device, label: formatDevice(device) }));
  return getAnswer(select({ message: `${question} (Esc cancels)`, options }));
}

function formatDevice({ name, isPaired, pairedAt, jobCount, mediaCount }: Device): string {
  const time = new Date(pairedAt).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' });
  const state = isPaired ? `paired ${time}` : 'removed';
  return `${stripControlCharacters(name)} (${state}; jobs: ${jobCount}, files: ${mediaCount})`;
}
