import { createHash, randomBytes } from 'node:crypto';

import type { Database } from '../database/openDatabase';

const TOKEN_SIZE_BYTES = 32;

export interface Device {
  id: string;
  name: string;
  pairedAt: string;
  /** False for a removed device whose jobs or media are still on the host. */
  isPaired: boolean;
  jobCount: number;
  mediaCount: number;
}

export function createDeviceStore(database: Database) {
  const upsertDevice = database.prepare(`
    INSERT INTO devices (id, name, tokenSha256, pairedAt) VALUES (@id, @name, @tokenSha256, @now)
    ON CONFLICT (id) DO UPDATE SET name = @name, tokenSha256 = @tokenSha256, pairedAt = @now`);
  const selectIdByToken = database
    .prepare<[string], string>('SELECT id FROM devices WHERE tokenSha256 = ?')
    .pluck();
  const selectDevices = database.prepare<[], Omit<Device, 'isPaired'> & { isPaired: 0 | 1 }>(`
    SELECT id, name, pairedAt, tokenSha256 IS NOT NULL AS isPaired,
      (SELECT count(*) FROM jobs WHERE deviceId = devices.id) AS jobCount,
      (SELECT count(*) FROM media WHERE deviceId = devices.id) AS mediaCount
    FROM devices ORDER BY pairedAt`);
  const clearToken = database.prepare('UPDATE devices SET tokenSha256 = NULL WHERE id = ?');
  const deleteUnused = database.prepare(`
    DELETE FROM devices WHERE tokenSha256 IS NULL
      AND NOT EXISTS (SELECT 1 FROM jobs WHERE deviceId = devices.id)
      AND NOT EXISTS (SELECT 1 FROM media WHERE deviceId = devices.id)`);

  return {
    /** Adds the device, or replaces its name and token. Only the token's hash is stored. */
    issueToken(id: string, name: string): string {
      const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
      upsertDevice.run({ id, name, tokenSha256: hashToken(token), now: new Date().toISOString() });
      return token;
    },
    findDeviceId: (token: string) => selectIdByToken.get(hashToken(token)),
    listDevices: (): Device[] =>
      selectDevices.all().map((row) => ({ ...row, isPaired: row.isPaired === 1 })),
    revokeToken: (deviceId: string) => clearToken.run(deviceId),
    /** Deletes the revoked devices that own no job and no media. */
    deleteUnusedDevices: () => deleteUnused.run(),
  };
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
