import { expect, it } from 'vitest';

import { buildHost } from '../../../utils/__tests__/factories';
import { buildQueue } from '../queueItems';

const host = buildHost({ averageDurations: [{ kind: 't2i', mode: 'speed', durationSec: 20 }] });

function buildJob(sequence, state, overrides = {}) {
  const settings = { mode: 'speed' };
  return { id: sequence, sequence, state, hostId: host.id, kind: 't2i', settings, ...overrides };
}

function listItemIds({ items }) {
  return items.map((item) => item.job?.id ?? item);
}

it('numbers the running job first, then queued jobs by sequence, then pending jobs', () => {
  const storedJobs = [buildJob(30, 'queued'), buildJob(20, 'queued'), buildJob(10, 'running')];

  expect(buildQueue(host, storedJobs, [buildJob(0, 'pending')]).items).toMatchObject([
    { job: { id: 10 }, position: 1, isFirst: true, isLast: true },
    'upNext',
    { job: { id: 20 }, position: 2, isFirst: true, isLast: false },
    { job: { id: 30 }, position: 3, isFirst: false, isLast: false },
    { job: { id: 0 }, position: 4, isFirst: false, isLast: true },
  ]);
});

it('lists finished jobs last, with the latest first', () => {
  const storedJobs = [
    buildJob(1, 'done', { finishedAt: '2026-01-02' }),
    buildJob(2, 'failed', { finishedAt: '2026-01-01' }),
    buildJob(3, 'stopped', { finishedAt: '2026-01-01' }),
    buildJob(4, 'queued'),
  ];

  expect(listItemIds(buildQueue(host, storedJobs, []))).toEqual(['upNext', 4, 'finished', 1, 3, 2]);
});

it('lists a pending job once after a poll has stored it', () => {
  const queue = buildQueue(host, [buildJob(1, 'done')], [buildJob(1, 'pending')]);

  expect(listItemIds(queue)).toEqual(['finished', 1]);
});

it('omits the jobs of other hosts', () => {
  const otherHost = { hostId: 'other' };
  const storedJobs = [buildJob(1, 'queued', otherHost)];

  expect(buildQueue(host, storedJobs, [buildJob(2, 'pending', otherHost)]).items).toEqual([]);
});

it.each([
  ['sums the average durations of the jobs ahead', 't2i', [0, 20, 40], 60],
  ['estimates no wait after a job without an average', 'edit', [0, 20, undefined], undefined],
])('%s', (_, kind, expectedWaitsSec, expectedTotalSec) => {
  const jobs = [buildJob(1, 'queued'), buildJob(2, 'queued', { kind }), buildJob(3, 'queued')];

  const { items, totalWaitSec } = buildQueue(host, jobs, []);

  expect(items.slice(1).map(({ waitSec }) => waitSec)).toEqual(expectedWaitsSec);
  expect(totalWaitSec).toBe(expectedTotalSec);
});
