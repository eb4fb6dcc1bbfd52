// With these columns, the project list and the content revision read the index
// alone, and not a table page for each project.
export const COVERING_VERSION_INDEX = [
  'DROP INDEX versionsByProject',
  'CREATE INDEX versionsByProject ON recordVersions (projectId, updatedAt, type, isDeleted)',
];
