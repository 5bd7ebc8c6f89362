import { countRemoteRecords, pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

// A smaller transfer ends before a progress bar could be read.
const MIN_RECORD_COUNT_FOR_PROGRESS = 100;

/** Pulls, then pushes. Resolves to `{ transferredCount, refusedCount }`. */
export async function runSync(session, { syncState, clock }) {
  function reportProgress(direction, doneCount, totalCount) {
    if (totalCount < MIN_RECORD_COUNT_FOR_PROGRESS) return;
    syncState.update({
      progress: { direction, doneCount: Math.min(doneCount, totalCount), totalCount },
    });
  }

  await syncState.rewindAfterCorruption();
  const { cursors, lastSyncedAt } = syncState.getStored();
  const downloadCount = lastSyncedAt === null ? await countRemoteRecords(session, cursors) : 0;
  reportProgress('download', 0, downloadCount);
  const receivedCount = await pullRecords(session, {
    cursors,
    clock,
    saveCursor: syncState.saveCursor,
    onProgress: (doneCount) => reportProgress('download', doneCount, downloadCount),
  });

  const { sentCount, refusedCount } = await pushRecords(session, {
    onProgress: (doneCount, totalCount) => reportProgress('upload', doneCount, totalCount),
  });

  session.assertActive();
  await syncState.saveLastSyncedAt(clock.now());
  return { transferredCount: receivedCount + sentCount - refusedCount, refusedCount };
}
