import { setImmediate } from 'node:timers/promises';

import { createAppContext } from '../../apps/mobile/src/services/context';
import { loadLaunchState, loadLibrary } from '../../apps/mobile/src/services/startup';
import { createFakeDevice } from '../../dev/fake-device/fakeDevice';

// Long enough for a request that does not wait for the fatal write to overtake it.
const FATAL_WRITE_TICK_COUNT = 20;
const REQUEST_TIMEOUT_MS = 50_000;

const waitForever = () => new Promise(() => {});

/** Tests inject their timeouts, so that a busy machine cannot cause one. */
function extendTimeouts({ sendRequest, fetchCertificateSha256 }) {
  return {
    sendRequest: (request) => sendRequest({ ...request, timeoutMs: REQUEST_TIMEOUT_MS }),
    fetchCertificateSha256: (url) => fetchCertificateSha256(url, REQUEST_TIMEOUT_MS),
  };
}

/**
 * Runs the app's services on a fake device. `interceptors[name](proceed, ...parameters)` replaces
 * the device method of that name, and calls `proceed` to reach the original.
 */
export async function createPhone({ transport } = {}) {
  const device = createFakeDevice();
  const services = device.deviceServices;
  const activeCalls = new Set();
  let appProcess;
  let writeCountUntilKill = Infinity;

  function trackCall(call) {
    activeCalls.add(call);
    return call.finally(() => activeCalls.delete(call));
  }

  async function runFatalWrite(killedProcess) {
    for (let tick = 0; tick < FATAL_WRITE_TICK_COUNT; tick += 1) await setImmediate();
    killedProcess.isKilled = true;
  }

  function wrapMethod(owner, name, method) {
    async function proceed(...parameters) {
      if (owner.isKilled) await waitForever();
      if (['setMany', 'removeMany', 'clear'].includes(name)) {
        phone.writeCount += 1;
        if (writeCountUntilKill-- === 0) await trackCall(runFatalWrite(owner)).then(waitForever);
      }
      return trackCall(method(...parameters));
    }
    return async (...parameters) => {
      const intercept = phone.interceptors[name];
      const call = intercept ? intercept(proceed, ...parameters) : proceed(...parameters);
      return call.finally(() => owner.isKilled && waitForever());
    };
  }

  function wrapService(owner, service) {
    const wrapEntry = ([name, member]) => [
      name,
      typeof member === 'function' ? wrapMethod(owner, name, member) : member,
    ];
    return Object.fromEntries(Object.entries(service).map(wrapEntry));
  }

  const phone = {
    device,
    app: undefined,
    stores: undefined,
    interceptors: {},
    writeCount: 0,
    isKilled: () => appProcess.isKilled,

    /** The app completes `writeCount` more storage writes, and is killed during the next one. */
    killAfterWrites(writeCount) {
      writeCountUntilKill = writeCount;
    },

    /** Resolves once the app waits for nothing but a timer or an interceptor. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(activeCalls);
        await setImmediate();
      } while (activeCalls.size > 0);
    },

    async killApp() {
      if (appProcess) appProcess.isKilled = true;
      phone.app?.poller.setForeground(false);
      await phone.waitUntilIdle();
    },

    /** Kills the running app, and loads a new one from storage without polling. */
    async launchApp() {
      await phone.killApp();
      const owner = (appProcess = { isKilled: false });
      phone.app = createAppContext({
        ...services,
        transport: wrapService(owner, transport ?? extendTimeouts(services.transport)),
        fileStore: wrapService(owner, services.fileStore),
        secretStore: wrapService(owner, services.secretStore),
        notifier: wrapService(owner, services.notifier),
        openKeyValueStore: (name) => wrapService(owner, services.openKeyValueStore(name)),
      });
      phone.stores = phone.app.stores;
      await loadLaunchState(phone.app);
      await loadLibrary(phone.app);
    },

    async close() {
      await phone.killApp();
      await device.close();
    },
  };
  await phone.launchApp();
  return phone;
}
