import { COLLECTIONS } from '../../constants/training';
import {
  advanceCursor,
  beginPull,
  completePull,
  INITIAL_CURSOR,
} from '../../domain/sync/pullCursor';
import { sumBy } from '../../utils/collections';

export const PAGE_SIZE = 500;

const getCursor = (cursors, collection) => cursors[collection] ?? INITIAL_CURSOR;

/** Resolves to the number of records that a pull from `cursors` would receive. */
export async function countRemoteRecords(session, cursors) {
  const counts = await Promise.all(
    COLLECTIONS.map((name) => session.countRecords(name, getCursor(cursors, name).startAfter)),
  );
  return sumBy(counts, (count) => count);
}

/**
 * Stores what has changed in the cloud since `cursors`, and resolves to the number of records
 * received. `onProgress` receives that number after each page.
 */
export async function pullRecords(session, { cursors, clock, saveCursor, onProgress }) {
  let receivedCount = 0;

  async function pullCollection(collection) {
    let cursor = beginPull(getCursor(cursors, collection), clock.now());
    let hasNextPage = true;
    while (hasNextPage) {
      const page = await session.fetchPage(collection, cursor.startAfter, PAGE_SIZE);
      // Records first: after a crash between the two writes, the page is only read again.
      await session.storeRemoteRecords(collection, page.records);

      hasNextPage = page.records.length === PAGE_SIZE;
      if (page.lastPosition) cursor = advanceCursor(cursor, page.lastPosition, clock.now());
      if (!hasNextPage) cursor = completePull(cursor, clock.now());
      session.assertActive();
      await saveCursor(collection, cursor);

      receivedCount += page.records.length;
      onProgress(receivedCount);
    }
  }

  for (const collection of COLLECTIONS) await pullCollection(collection);
  return receivedCount;
}
