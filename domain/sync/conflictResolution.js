/** Compares JSON values. Key order is ignored, because Firestore does not preserve it. */
export function isDeepEqual(first, second) {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}

/** Whether `remoteRecord` must be stored in place of `localRecord`, which may be absent. */
export function shouldStoreRemoteRecord({ remoteRecord, localRecord, isLocalPending }) {
  if (!localRecord) return true;
  if (remoteRecord.updatedAt !== localRecord.updatedAt) {
    return remoteRecord.updatedAt > localRecord.updatedAt;
  }
  // An identical record is stored only to take it off the queue: the server already has it.
  if (isDeepEqual(remoteRecord, localRecord)) return isLocalPending;
  // Ties are common: a device whose clock is behind stamps every edit with `previous + 1`.
  const isDeletedRemotely = remoteRecord.deleted && !localRecord.deleted;
  return isDeletedRemotely || !isLocalPending;
}
