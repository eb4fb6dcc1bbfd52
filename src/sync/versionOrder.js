/**
 * Tells whether `version` wins over `other`, which may be undefined. The order
 * is total, so every device picks the same winner in any order of arrival.
 */
export function isNewerThan(version, other) {
  if (!other) {
    return true;
  }
  const field = ['generation', 'updatedAt', 'deviceId'].find(
    name => version[name] !== other[name],
  );
  return field !== undefined && version[field] > other[field];
}

/** Tells whether `version`, which may be undefined, is `other` or was based on it. */
export function hasSeen(version, other) {
  if (!version || isNewerThan(other, version)) {
    return false;
  }
  const isSame = !isNewerThan(version, other);
  return isSame || version.basedOn[other.deviceId] >= other.updatedAt;
}

/** Returns `record` as a change that this device must push. */
export function markPending(record) {
  return {...record, version: {...record.version, isPending: true}};
}
