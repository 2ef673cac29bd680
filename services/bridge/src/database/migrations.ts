export const PAGE_SIZE_BYTES = 1024;

const VERSION_1 = `
CREATE TABLE certificate (certificatePem TEXT NOT NULL, privateKeyPem TEXT NOT NULL) STRICT;

CREATE TABLE counters (revision INTEGER NOT NULL) STRICT;
INSERT INTO counters VALUES (0);

CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  tokenSha256 TEXT UNIQUE, -- NULL once revoked
  pairedAt TEXT NOT NULL,
  unfinishedJobCount INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE media (
  fileId TEXT PRIMARY KEY,
  deviceId TEXT REFERENCES devices, -- NULL once deleted, until no unfinished job needs the file
  assetId TEXT NOT NULL,
  format TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  durationSec REAL,
  sizeBytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  UNIQUE (deviceId, assetId)
) STRICT;

CREATE TABLE jobs (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  deviceId TEXT NOT NULL REFERENCES devices,
  id TEXT NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0,
  kind TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued',
  errorCode TEXT,
  isStopRequested INTEGER NOT NULL DEFAULT 0,
  interruptionCount INTEGER NOT NULL DEFAULT 0,
  sourceAssetId TEXT,
  sourceFileId TEXT,
  referenceAssetId TEXT,
  referenceFileId TEXT,
  createdAt TEXT NOT NULL,
  finishedAt TEXT, -- NULL while queued or running
  runDurationSec REAL,
  -- Rebalancing a B-tree leaves copies of rows that secure_delete does not clear. A page of padding
  -- moves the settings to overflow pages, which are never copied and are zeroed when freed.
  padding BLOB NOT NULL DEFAULT (zeroblob(${PAGE_SIZE_BYTES})),
  settingsJson TEXT NOT NULL,
  UNIQUE (deviceId, id)
) STRICT;
CREATE INDEX jobsByRevision ON jobs (deviceId, revision);
CREATE INDEX unfinishedJobs ON jobs (sequence) WHERE finishedAt IS NULL;
CREATE INDEX unfinishedJobsBySource ON jobs (sourceFileId)
  WHERE finishedAt IS NULL AND sourceFileId IS NOT NULL;
CREATE INDEX unfinishedJobsByReference ON jobs (referenceFileId)
  WHERE finishedAt IS NULL AND referenceFileId IS NOT NULL;

CREATE TRIGGER afterJobInsert AFTER INSERT ON jobs BEGIN
  UPDATE counters SET revision = revision + 1;
  UPDATE jobs SET revision = (SELECT revision FROM counters) WHERE sequence = NEW.sequence;
  UPDATE devices SET unfinishedJobCount = unfinishedJobCount + 1
    WHERE id = NEW.deviceId AND NEW.finishedAt IS NULL;
END;

CREATE TRIGGER afterJobUpdate AFTER UPDATE OF state, deviceId ON jobs BEGIN
  UPDATE counters SET revision = revision + 1;
  UPDATE jobs SET revision = (SELECT revision FROM counters) WHERE sequence = NEW.sequence;
  UPDATE devices SET unfinishedJobCount = unfinishedJobCount - 1
    WHERE id = OLD.deviceId AND OLD.finishedAt IS NULL;
  UPDATE devices SET unfinishedJobCount = unfinishedJobCount + 1
    WHERE id = NEW.deviceId AND NEW.finishedAt IS NULL;
END;

CREATE TRIGGER afterJobDelete AFTER DELETE ON jobs WHEN OLD.finishedAt IS NULL BEGIN
  UPDATE devices SET unfinishedJobCount = unfinishedJobCount - 1 WHERE id = OLD.deviceId;
END;

CREATE TABLE averageDurations (
  kind TEXT NOT NULL,
  mode TEXT NOT NULL,
  durationSec REAL NOT NULL,
  PRIMARY KEY (kind, mode)
) STRICT;
`;

/** The migration at index N upgrades `user_version` N. A released migration never changes. */
export const MIGRATIONS = [VERSION_1];
