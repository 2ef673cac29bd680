import type { HostStatus, JobKind, Mode } from '@nearbrush/protocol';

import type { Database } from '../database/openDatabase';

const SMOOTHING_FACTOR = 0.25;

/** Exponential moving averages, which follow a change of model or GPU and outlive erased jobs. */
export function createDurationStore(database: Database) {
  const upsertAverage = database.prepare(`
    INSERT INTO averageDurations VALUES (@kind, @mode, @durationSec) ON CONFLICT DO UPDATE
    SET durationSec = round(durationSec + ${SMOOTHING_FACTOR} * (@durationSec - durationSec), 3)`);
  const selectAverages = database.prepare<[], HostStatus['averageDurations'][number]>(
    'SELECT * FROM averageDurations',
  );

  return {
    recordDuration: (kind: JobKind, mode: Mode, durationSec: number) =>
      upsertAverage.run({ kind, mode, durationSec }),
    listAverages: () => selectAverages.all(),
  };
}
