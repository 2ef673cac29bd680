import { isFinalState } from '@nearbrush/protocol';
import { expect } from 'vitest';

import { listAssetUris } from '../../../apps/mobile/src/services/mediaFiles';
import { hashOriginal, listAssets, listJobs, listMediaFiles } from '../../support/phone';

/** Each Submit has its own prompt, and its variations have the seeds 0, 1 and 2. */
const formatVariation = ({ prompt, seed }) => `${prompt}, seed ${seed}`;
const listVariations = (jobs) => Array.from(jobs, ({ settings }) => formatVariation(settings));
const listIds = (records) => records.map(({ id }) => id);
const listEventIds = (events, state) => listIds(events.filter((event) => event.state === state));
const isDeleted = (phone, id) => phone.stores.tombstones.getRecord(id) !== undefined;

function listSubmittedVariations(model, isIncluded) {
  return [...model.submissionsByPrompt]
    .filter(([, submission]) => isIncluded(submission))
    .flatMap(([prompt, { variationCount }]) =>
      Array.from({ length: variationCount }, (_, seed) => formatVariation({ prompt, seed })),
    );
}

function expectSubset(values, allowedValues, message) {
  const allowedSet = new Set(allowedValues);
  const unexpectedValues = [...values].filter((value) => !allowedSet.has(value));
  expect(unexpectedValues, message).toEqual([]);
}

function expectSameOrder(values, expectedValues, message) {
  const commonValues = values.filter((value) => expectedValues.includes(value));
  expect(commonValues, message).toEqual(expectedValues.filter((value) => values.includes(value)));
}

function expectNoLostOrDuplicateJob({ phone }, host) {
  const variations = listVariations(host.acceptedJobs.values());
  expect(variations, 'duplicate job').toEqual([...new Set(variations)]);
  const expectedIds = [...host.acceptedJobs.keys()].filter((id) => !isDeleted(phone, id));
  expect(listIds(host.listJobs()), 'jobs on the host').toEqual(expectedIds);
}

function expectStopsApplied({ model }, { events }) {
  expectSubset(
    listEventIds(events, 'stopped'),
    model.requestedStopIds,
    'stopped without a request',
  );
  for (const { id, eventCount } of model.confirmedStops) {
    const laterEvents = events.slice(eventCount).filter((event) => event.id === id);
    const laterStates = laterEvents.map(({ state }) => state);
    expectSubset(laterStates, ['stopped'], 'state after a confirmed stop');
  }
}

function expectFinalStatesUnchanged({ model }, host) {
  const finalStates = new Map();
  for (const { id, state } of host.events) {
    expect(finalStates.get(id), `final state changed to ${state}`).toBeUndefined();
    if (isFinalState(state)) finalStates.set(id, state);
  }
  for (const { id, state } of model.finishedJobs) {
    if (host.acceptedJobs.has(id)) expect(state, 'final state shown').toBe(finalStates.get(id));
  }
}

function expectOrderKept({ model }, host) {
  // A repeated Submit sends its remaining jobs at the time of the repetition.
  const submitted = listSubmittedVariations(model, ({ isRepeated }) => !isRepeated);
  expectSameOrder(listVariations(host.acceptedJobs.values()), submitted, 'order of acceptance');
  // An interrupted job runs again before any other.
  const runIds = listEventIds(host.events, 'running').filter(
    (id, index, ids) => id !== ids[index - 1],
  );
  expectSameOrder(runIds, [...host.acceptedJobs.keys()], 'order of execution');
}

function expectResultsIntact({ phone, model }, host) {
  const assets = listAssets(phone).filter(({ hostId, deleted }) => hostId === host.id && !deleted);
  const doneJobs = host.listJobs().filter(({ state }) => state === 'done');
  expect(listIds(assets).sort(), 'one asset for each done job').toEqual(listIds(doneJobs).sort());

  for (const asset of assets) {
    const { id, parentAssetId, settings } = asset;
    const sha256 = hashOriginal(phone, asset);
    expect(host.listMedia(), 'file content').toContainEqual({ assetId: id, sha256 });
    expect(settings).toEqual(host.acceptedJobs.get(id).settings);
    expect(parentAssetId, 'parent').toBe(
      model.submissionsByPrompt.get(settings.prompt).sourceAssetId,
    );
  }
}

function expectPhoneConverged({ phone, model }, host) {
  const isHidden = (id) => model.hiddenJobIds.has(id) && !phone.stores.jobs.getRecord(id);
  const phoneJobs = listJobs(phone)
    .filter(({ hostId, remoteId }) => hostId === host.id && remoteId)
    .map(({ id, state }) => ({ id, state }));
  expect(phoneJobs, 'jobs on the phone').toEqual(host.listJobs().filter(({ id }) => !isHidden(id)));
  const deletedMedia = host.listMedia().filter(({ assetId }) => isDeleted(phone, assetId));
  expect(deletedMedia, 'deleted media on the host').toEqual([]);
}

function expectDeletionsComplete({ phone, model }) {
  const tombstones = phone.stores.tombstones.listRecords();
  expectSubset(listIds(tombstones), model.requestedDeletionIds, 'deleted without a request');
  expectSubset(model.confirmedDeletionIds, listIds(tombstones), 'lost deletion');
  expect(tombstones.flatMap(({ pendingHostIds }) => pendingHostIds)).toEqual([]);

  const assets = listAssets(phone).filter(({ id }) => !isDeleted(phone, id));
  const localUris = listMediaFiles(phone).map((name) => `media/${name}`);
  expect(localUris.sort(), 'files on the phone').toEqual(assets.flatMap(listAssetUris).sort());
}

/** Call it after `runToCompletion`. */
export function expectInvariants(simulation) {
  const { phone, hosts, model } = simulation;
  expect(model.violations).toEqual([]);
  for (const host of hosts) {
    expect(host.events.filter(({ type }) => type === 'internal_error')).toEqual([]);
    expectNoLostOrDuplicateJob(simulation, host);
    expectStopsApplied(simulation, host);
    expectFinalStatesUnchanged(simulation, host);
    expectOrderKept(simulation, host);
    expectPhoneConverged(simulation, host);
    expectResultsIntact(simulation, host);
  }
  const answeredVariations = listSubmittedVariations(model, ({ isAnswered }) => isAnswered);
  expectSubset(answeredVariations, listVariations(model.finishedJobs), 'submitted job never ended');
  expectDeletionsComplete(simulation);
  expect(phone.stores.session.getState()).toMatchObject({ pendingJobs: [], stoppingJobIds: [] });
}
