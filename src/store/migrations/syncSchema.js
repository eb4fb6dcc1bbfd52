export const SYNC_SCHEMA = [
  'CREATE TABLE device (id TEXT NOT NULL, installationId TEXT)',
  'INSERT INTO device (id) VALUES (lower(hex(randomblob(8))))',
  // No foreign keys: the row of a deleted record stays as its tombstone.
  `CREATE TABLE recordVersions (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    projectId TEXT NOT NULL,
    openingId TEXT,
    generation INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deviceId TEXT NOT NULL,
    basedOn TEXT NOT NULL,
    maxUpdatedAt INTEGER NOT NULL,
    isDeleted INTEGER NOT NULL,
    isPending INTEGER NOT NULL,
    isUnconfirmed INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (id, type)
  )`,
  'CREATE INDEX versionsByProject ON recordVersions (projectId, updatedAt)',
  'CREATE INDEX versionsByOpening ON recordVersions (openingId)',
  'CREATE INDEX pendingVersions ON recordVersions (isPending) WHERE isPending = 1',
  'CREATE INDEX unconfirmedVersions ON recordVersions (isUnconfirmed) WHERE isUnconfirmed = 1',
  `CREATE TABLE conflicts (
    id TEXT PRIMARY KEY NOT NULL,
    openingId TEXT NOT NULL REFERENCES openings ON DELETE CASCADE,
    readings TEXT NOT NULL,
    windowSet TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX conflictsByOpening ON conflicts (openingId)',
  `CREATE TABLE incomingRecords (
    source TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    generation INTEGER NOT NULL,
    isDeleted INTEGER NOT NULL,
    parentType TEXT,
    parentId TEXT,
    parentGeneration INTEGER NOT NULL,
    record TEXT NOT NULL
  )`,
  'CREATE INDEX incomingByType ON incomingRecords (isDeleted, type, id)',
  `CREATE TABLE skippedRecords (
    source TEXT PRIMARY KEY NOT NULL,
    reason TEXT NOT NULL,
    isDismissed INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE pendingDownloads (
    path TEXT PRIMARY KEY NOT NULL,
    type TEXT,
    id TEXT
  )`,
  'CREATE INDEX downloadsByRecord ON pendingDownloads (id)',
  `CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    accountId TEXT,
    cursor TEXT,
    cursorFormat INTEGER,
    lastSyncedAt INTEGER
  )`,
  'INSERT INTO syncState (id) VALUES (1)',
];
