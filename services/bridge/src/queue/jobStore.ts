import {
  isFinalState,
  type JobErrorCode,
  type JobKind,
  type RemoteJobState,
} from '@nearbrush/protocol';

import type { Database } from '../database/openDatabase';
import { RequestError } from '../errors';
import type { BridgeEventListener } from '../events';

interface NewJob {
  deviceId: string;
  id: string;
  kind: JobKind;
  /** JSON escapes NUL and lone surrogates, which SQLite text would not preserve. */
  settingsJson: string;
  sourceAssetId: string | null;
  sourceFileId: string | null;
  referenceAssetId: string | null;
  referenceFileId: string | null;
}

export interface JobRow extends NewJob {
  sequence: number;
  revision: number;
  state: RemoteJobState;
  errorCode: JobErrorCode | null;
  isStopRequested: 0 | 1;
  interruptionCount: number;
  createdAt: string;
  finishedAt: string | null;
  runDurationSec: number | null;
}

type StateChange = Pick<JobRow, 'state'> &
  Partial<Pick<JobRow, 'errorCode' | 'interruptionCount' | 'runDurationSec'>>;
type JobSummary = Pick<JobRow, 'id' | 'kind' | 'state' | 'errorCode'>;

/** Triggers assign the revisions and count the unfinished jobs of each device. */
export function createJobStore(database: Database, emitEvent: BridgeEventListener) {
  const prepareSelect = (clauses: string) =>
    database.prepare<unknown[], JobRow>(`SELECT * FROM jobs ${clauses}`);
  const selectById = prepareSelect('WHERE deviceId = ? AND id = ?');
  const selectBySequence = prepareSelect('WHERE sequence = ?');
  const selectFirstUnfinished = prepareSelect('WHERE finishedAt IS NULL ORDER BY sequence LIMIT 1');
  const selectChanged = prepareSelect(
    'WHERE deviceId = ? AND revision > ? ORDER BY revision LIMIT ?',
  );
  const prepareNumber = (sql: string) => database.prepare<unknown[], number>(sql).pluck();
  const selectRevision = prepareNumber('SELECT revision FROM counters');
  const selectUnfinishedCount = prepareNumber(
    'SELECT sum(unfinishedJobCount) FROM devices WHERE id IS NOT ?',
  );
  const selectSequences = prepareNumber(
    'SELECT sequence FROM jobs WHERE deviceId = ? ORDER BY sequence',
  );
  const insertRow = database.prepare(`
    INSERT INTO jobs (deviceId, id, kind, settingsJson, sourceAssetId, sourceFileId,
      referenceAssetId, referenceFileId, createdAt)
    VALUES (@deviceId, @id, @kind, @settingsJson, @sourceAssetId, @sourceFileId,
      @referenceAssetId, @referenceFileId, @createdAt)`);
  const updateState = database.prepare(`
    UPDATE jobs SET state = @state, errorCode = @errorCode, interruptionCount = @interruptionCount,
      finishedAt = @finishedAt, runDurationSec = @runDurationSec
    WHERE sequence = @sequence`);
  const stopRange =
    'finishedAt IS NULL AND deviceId = @deviceId AND sequence BETWEEN @minSequence AND @maxSequence';
  const stopQueued = database.prepare<object, JobSummary>(`
    UPDATE jobs INDEXED BY unfinishedJobs SET state = 'stopped', finishedAt = @now
    WHERE state = 'queued' AND ${stopRange} RETURNING id, kind, state, errorCode`);
  const flagRunning = database.prepare(`
    UPDATE jobs INDEXED BY unfinishedJobs SET isStopRequested = 1
    WHERE state = 'running' AND ${stopRange}`);
  const updateOwner = database.prepare('UPDATE OR IGNORE jobs SET deviceId = ? WHERE sequence = ?');
  const deleteById = database.prepare('DELETE FROM jobs WHERE deviceId = ? AND id = ?');
  const deleteByDevice = database.prepare('DELETE FROM jobs WHERE deviceId = ?');

  function emitStateChange({ id, kind, state, errorCode }: JobSummary) {
    emitEvent({ type: 'job_state_changed', id, kind, state, errorCode: errorCode ?? undefined });
  }

  return {
    findJob: (deviceId: string, jobId: string) => selectById.get(deviceId, jobId),
    getJob(deviceId: string, jobId: string): JobRow {
      const job = selectById.get(deviceId, jobId);
      if (!job) throw new RequestError('not_found', `No job has remoteId ${jobId}`);
      return job;
    },
    findJobBySequence: (sequence: number) => selectBySequence.get(sequence),
    findFirstUnfinishedJob: () => selectFirstUnfinished.get(),
    listChangedJobs: (deviceId: string, afterRevision: number, maxCount: number) =>
      selectChanged.all(deviceId, afterRevision, maxCount),
    getLatestRevision: () => selectRevision.get() ?? 0,
    countUnfinishedJobs: ({ excludedDeviceId }: { excludedDeviceId?: string } = {}) =>
      selectUnfinishedCount.get(excludedDeviceId ?? null) ?? 0,

    insertJob(job: NewJob): void {
      insertRow.run({ ...job, createdAt: new Date().toISOString() });
      emitStateChange({ ...job, state: 'queued', errorCode: null });
    },

    /** `writeRelatedRows` runs in the same transaction. */
    changeState(job: JobRow, change: StateChange, writeRelatedRows?: () => void): void {
      const finishedAt = isFinalState(change.state) ? new Date().toISOString() : null;
      const changedJob = { ...job, ...change, finishedAt };
      database.transaction(() => {
        updateState.run(changedJob);
        writeRelatedRows?.();
      })();
      emitStateChange(changedJob);
    },

    /** Stops the queued jobs in the range, and records a stop request for the running one. */
    stopJobs(deviceId: string, minSequence: number, maxSequence: number): void {
      const range = { deviceId, minSequence, maxSequence };
      const stoppedJobs = database.transaction(() => {
        flagRunning.run(range);
        return stopQueued.all({ ...range, now: new Date().toISOString() });
      })();
      stoppedJobs.forEach(emitStateChange);
    },

    /** Skips an id that the target has. Sequence order puts parents before their children. */
    transferJobs(sourceDeviceId: string, targetDeviceId: string): void {
      for (const sequence of selectSequences.all(sourceDeviceId)) {
        updateOwner.run(targetDeviceId, sequence);
      }
    },

    deleteJob: (deviceId: string, jobId: string) => deleteById.run(deviceId, jobId),
    deleteDeviceJobs: (deviceId: string) => deleteByDevice.run(deviceId),
  };
}
