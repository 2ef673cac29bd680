import { isFinalState } from '@nearbrush/protocol';
import fc from 'fast-check';

import { clearJobs, deleteAssets } from '../../../apps/mobile/src/services/deletion';
import { activateHost } from '../../../apps/mobile/src/services/hosts';
import { stopJob, stopJobs } from '../../../apps/mobile/src/services/stopping';
import { editDraft, getDraft } from '../../../apps/mobile/src/stores/drafts';
import { listHostJobs, listUnfinishedJobs } from '../../../apps/mobile/src/stores/jobs';
import { getActiveHost, listAssets, tapSubmit } from '../../support/phone';

// A stalled stop gets `not_found` when the user has deleted the job's result meanwhile.
const EXPECTED_ERROR_CODES = ['timeout', 'unreachable', 'not_found'];

const selectItem = (items, index) => items.at(-1 - (index % items.length));
const listLiveAssets = (phone) => listAssets(phone).filter(({ deleted }) => !deleted);
const addIds = (ids, records) => records.forEach(({ id }) => ids.add(id));

/** Does not wait for `action`, so that later steps interleave with one that has stalled. */
function observeAction({ model }, action, onSuccess) {
  action.then(onSuccess, (error) => {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) model.violations.push(error.stack);
  });
}

function observeSubmit(simulation, submission) {
  const action = tapSubmit(simulation.phone, submission.kind);
  observeAction(
    simulation,
    action,
    (outcome) => (submission.isAnswered ||= outcome !== 'in_flight'),
  );
}

function observeStop(simulation, jobs, action) {
  const { hosts, model } = simulation;
  const host = hosts.find(({ id }) => id === jobs[0].hostId);
  addIds(model.requestedStopIds, jobs);
  observeAction(simulation, action, () =>
    model.confirmedStops.push(...jobs.map(({ id }) => ({ id, eventCount: host.events.length }))),
  );
}

function observeDeletion(simulation, records, action) {
  addIds(simulation.model.requestedDeletionIds, records);
  observeAction(simulation, action, () => addIds(simulation.model.confirmedDeletionIds, records));
}

const STEP_FUNCTIONS = {
  submitDraft(simulation, { kind, variationCount, index }) {
    const { phone, model } = simulation;
    const prompt = `Prompt ${model.submissionsByPrompt.size}`;
    const sourceAssetId =
      kind === 'edit' ? selectItem(listLiveAssets(phone), index)?.id : undefined;
    if (kind === 'edit' && !sourceAssetId) return;
    const submission = { kind, variationCount, sourceAssetId, hostId: getActiveHost(phone).id };
    model.submissionsByPrompt.set(prompt, submission);
    editDraft(phone.stores, kind, { prompt, variationCount, sourceAssetId, seed: 0 });
    observeSubmit(simulation, submission);
  },

  /** After an answer or on another host, a second Submit asks for new jobs, so it is not made. */
  repeatSubmit(simulation) {
    const { phone, model } = simulation;
    for (const kind of ['t2i', 'edit']) {
      const draft = getDraft(phone.stores, kind);
      const submission = model.submissionsByPrompt.get(draft.prompt);
      if (submission?.hostId !== getActiveHost(phone).id || submission.isAnswered) continue;
      if (draft.sourceAssetId !== submission.sourceAssetId) continue;
      submission.isRepeated = true;
      observeSubmit(simulation, submission);
    }
  },

  stopJob(simulation, { index }) {
    const { phone } = simulation;
    const job = selectItem(listUnfinishedJobs(phone.stores, getActiveHost(phone).id), index);
    if (job) observeStop(simulation, [job], stopJob(phone.app, job));
  },

  stopAllJobs(simulation) {
    const { phone } = simulation;
    const hostId = getActiveHost(phone).id;
    const jobs = listUnfinishedJobs(phone.stores, hostId);
    if (jobs.length > 0) observeStop(simulation, jobs, stopJobs(phone.app, hostId, jobs));
  },

  deleteAsset(simulation, { index }) {
    const { phone } = simulation;
    const asset = selectItem(listLiveAssets(phone), index);
    if (asset) observeDeletion(simulation, [asset], deleteAssets(phone.app, [asset.id]));
  },

  clearQueue(simulation) {
    const { phone, model } = simulation;
    const hostJobs = listHostJobs(phone.stores, getActiveHost(phone).id);
    const jobs = hostJobs.filter(({ state }) => isFinalState(state));
    const doneJobs = jobs.filter(({ state }) => state === 'done');
    const erasedJobs = jobs.filter(({ state, remoteId }) => state !== 'done' && remoteId);
    addIds(model.hiddenJobIds, doneJobs);
    observeDeletion(simulation, erasedJobs, clearJobs(phone.app, jobs));
  },

  switchHost({ phone, hosts }) {
    activateHost(phone.app, hosts.find(({ id }) => id !== getActiveHost(phone).id).id);
  },

  async finishJobs(simulation, { errorCode, shouldPoll }) {
    for (const host of simulation.hosts) await host.finishJob(errorCode);
    if (shouldPoll) STEP_FUNCTIONS.pollHosts(simulation);
  },

  pollHosts: ({ phone }) => void phone.app.poller.refreshHosts(),
  killApp: ({ phone }) => phone.killApp(),
  restartBridge: ({ hosts }, { index }) => selectItem(hosts, index).restartBridge(),
  endStall: ({ stalls }, { shouldContinue }) => stalls.shift()?.(shouldContinue),
};

export async function runStep(simulation, [{ name, ...parameters }, fault]) {
  if (fault?.route) simulation.networkFaults.push(fault);
  else if (fault) simulation.phone.killAfterWrites(fault.killAfterWrites);
  await STEP_FUNCTIONS[name](simulation, parameters);
  await simulation.waitUntilIdle();
}

const index = fc.nat(5);
const defineStep = (name, weight, parameters = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...parameters }, { noNullPrototype: true }),
});

const actionArbitrary = fc.oneof(
  defineStep('submitDraft', 10, {
    kind: fc.constantFrom('t2i', 'edit'),
    variationCount: fc.integer({ min: 1, max: 3 }),
    index,
  }),
  defineStep('repeatSubmit', 6),
  defineStep('finishJobs', 9, {
    errorCode: fc.constantFrom(undefined, undefined, undefined, 'interrupted', 'out_of_memory'),
    shouldPoll: fc.boolean(),
  }),
  defineStep('pollHosts', 3),
  defineStep('stopJob', 3, { index }),
  defineStep('stopAllJobs', 3),
  defineStep('deleteAsset', 3, { index }),
  defineStep('clearQueue', 2),
  defineStep('switchHost', 3),
  defineStep('endStall', 3, { shouldContinue: fc.boolean() }),
  defineStep('killApp', 1),
  defineStep('restartBridge', 1, { index }),
);

const faultArbitrary = fc.oneof(
  fc.record({ killAfterWrites: fc.nat(5) }),
  fc.record({
    fault: fc.constantFrom('refuse', 'stall_request', 'stall_response', 'lose_response'),
    route: fc.constantFrom(/./, /^POST/, /^DELETE/, /\/queue\?/, /\/media\//),
  }),
);

/** An action, and a fault that is armed just before it. */
export const stepArbitrary = fc.tuple(
  actionArbitrary,
  fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, faultArbitrary),
);
