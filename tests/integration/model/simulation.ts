import { isFinalState } from '@nearbrush/protocol';

import { activateHost } from '../../../apps/mobile/src/services/hosts';
import { pairHost } from '../../../apps/mobile/src/services/pairing';
import { importPhoto } from '../../support/phone';
import { createDeviceError } from '../../support/phoneFaults';
import { createPhone } from '../../support/phoneRuntime';
import { IMAGES } from './modelHost';

/** A new phone with one imported photo, paired with `hosts` over a network with faults. */
export async function startSimulation(hosts) {
  const sendRequest = (request) =>
    hosts.find(({ baseUrl }) => request.url.startsWith(baseUrl)).handleRequest(request);
  const phone = await createPhone({ transport: { sendRequest } });

  const simulation = {
    phone,
    hosts,
    /** Each affects the next request that matches its `route`. */
    networkFaults: [],
    /** Each function ends a stall: with true the exchange continues, and with false it times out. */
    stalls: [],
    /** What the user asked for and saw. */
    model: {
      submissionsByPrompt: new Map(),
      requestedStopIds: new Set(),
      /** For each confirmed stop, how many events its host had emitted by then. */
      confirmedStops: [],
      requestedDeletionIds: new Set(),
      confirmedDeletionIds: new Set(),
      hiddenJobIds: new Set(),
      finishedJobs: new Set(),
      violations: [],
    },

    async waitUntilIdle() {
      await phone.waitUntilIdle();
      for (const host of hosts) await host.waitUntilIdle();
      if (phone.isKilled()) await simulation.relaunchApp();
    },

    async relaunchApp() {
      await phone.launchApp();
      phone.stores.jobs.subscribe(recordJobChanges);
      void phone.app.poller.refreshHosts();
      await simulation.waitUntilIdle();
    },

    /** Ends every fault, finishes every job, and opens each host once. */
    async runToCompletion() {
      simulation.networkFaults = [];
      phone.killAfterWrites(Infinity);
      for (const endStall of simulation.stalls.splice(0)) endStall(true);
      await simulation.waitUntilIdle();
      for (const host of hosts) {
        while (host.hasUnfinishedJobs()) await host.finishJob();
        activateHost(phone.app, host.id);
        await simulation.waitUntilIdle();
      }
    },
  };

  function recordJobChanges(jobs, previousJobs) {
    const { finishedJobs, violations } = simulation.model;
    for (const job of jobs.values()) {
      const previousState = previousJobs.get(job.id)?.state;
      if (isFinalState(previousState) && job.state !== previousState) {
        violations.push(`Job ${job.id} changed from ${previousState} to ${job.state}`);
      }
      if (isFinalState(job.state)) finishedJobs.add(job);
    }
  }

  async function stallExchange() {
    const shouldContinue = await new Promise((resolve) => simulation.stalls.push(resolve));
    if (!shouldContinue) throw createDeviceError('timeout');
  }

  phone.interceptors.sendRequest = async (proceed, request) => {
    const { networkFaults } = simulation;
    const index = networkFaults.findIndex(({ route }) =>
      route.test(`${request.method} ${request.url}`),
    );
    const fault = index === -1 ? undefined : networkFaults.splice(index, 1)[0].fault;
    if (fault === 'refuse') throw createDeviceError('unreachable');
    if (fault === 'stall_request') await stallExchange();
    const response = await proceed(request);
    if (fault === 'lose_response') throw createDeviceError('timeout');
    if (fault === 'stall_response') await stallExchange();
    return response;
  };

  phone.stores.jobs.subscribe(recordJobChanges);
  for (const host of hosts) host.id = await pairHost(phone.app, host, '123456');
  await importPhoto(phone, IMAGES[0]);
  await simulation.waitUntilIdle();
  return simulation;
}
