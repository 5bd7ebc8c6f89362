/**
 * A pull cursor records how far one collection has been read, in server order.
 *
 * A position is `{ syncedAtMicros, id }`; with a null id it precedes every document of that time.
 * - `lastPulled`: the newest position received.
 * - `movedAt`: the device time at which `lastPulled` last changed.
 * - `startAfter`: the position that the next query starts after.
 * - `pullStartedAt`: the device time at which an unfinished pull began.
 *
 * Device times are only subtracted from each other, so a constant clock offset has no effect.
 */
export const INITIAL_CURSOR = {
  lastPulled: null,
  movedAt: null,
  startAfter: null,
  pullStartedAt: null,
};

/** A write can become visible up to this long after the `syncedAt` that it was given. */
export const PULL_OVERLAP_MS = 60_000;

export function comparePositions(first, second) {
  if (first.syncedAtMicros !== second.syncedAtMicros) {
    return first.syncedAtMicros - second.syncedAtMicros;
  }
  const firstId = first.id ?? '';
  const secondId = second.id ?? '';
  if (firstId === secondId) return 0;
  return firstId < secondId ? -1 : 1;
}

/** An interrupted pull keeps its start time and continues after its last stored page. */
export function beginPull(cursor, now) {
  return { ...cursor, pullStartedAt: cursor.pullStartedAt ?? now };
}

/** Moves the cursor past a page whose last document is at `position`. */
export function advanceCursor(cursor, position, now) {
  const hasMoved = !cursor.lastPulled || comparePositions(position, cursor.lastPulled) > 0;
  return hasMoved
    ? { ...cursor, startAfter: position, lastPulled: position, movedAt: now }
    : { ...cursor, startAfter: position };
}

/** Ends a pull that reached the last document, and decides where the next one starts. */
export function completePull(cursor, now) {
  const { lastPulled, movedAt, pullStartedAt } = cursor;
  if (!lastPulled) return INITIAL_CURSOR;

  const hasSeenAllEarlierWrites = pullStartedAt - movedAt >= PULL_OVERLAP_MS;
  if (hasSeenAllEarlierWrites) return { ...cursor, startAfter: lastPulled, pullStartedAt: null };

  // An early page of a slow pull can miss a write that is more than 60 s older than the last page.
  const overlapMs = PULL_OVERLAP_MS + Math.max(0, now - pullStartedAt);
  const syncedAtMicros = Math.max(0, lastPulled.syncedAtMicros - overlapMs * 1000);
  return { ...cursor, startAfter: { syncedAtMicros, id: null }, pullStartedAt: null };
}
