export const SYNC_SCHEMA = [
  'CREATE TABLE device (id TEXT NOT NULL)',
  'INSERT INTO device (id) VALUES (lower(hex(randomblob(8))))',
  // No foreign keys: the row of a deleted record stays as its tombstone.
  `CREATE TABLE recordVersions (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    projectId TEXT NOT NULL,
    openingId TEXT,
    updatedAt INTEGER NOT NULL,
    deviceId TEXT NOT NULL,
    basedOn TEXT NOT NULL,
    isDeleted INTEGER NOT NULL,
    isPending INTEGER NOT NULL,
    PRIMARY KEY (id, type)
  )`,
  'CREATE INDEX versionsByProject ON recordVersions (projectId, updatedAt)',
  'CREATE INDEX versionsByOpening ON recordVersions (openingId)',
  'CREATE INDEX pendingVersions ON recordVersions (isPending) WHERE isPending = 1',
  'CREATE TABLE pendingDownloads (path TEXT PRIMARY KEY NOT NULL)',
];
