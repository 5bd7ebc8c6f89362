import pLimit from 'p-limit';

import { CodedError } from '../../utils/CodedError';
import { splitIntoChunks } from '../../utils/collections';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createDocumentStorage } from './createDocumentStorage';
import { isRecordDocumentId, parseStorageKey } from './documentIds';
import { EMPTY_RECORD_STATE, joinRecordStates, updateRecordState } from './recordState';

const RECENT_WORKOUT_COUNT = 14;
const HISTORY_CHUNK_SIZE = 20;

export const INITIAL_STORAGE_STATE = {
  ...EMPTY_RECORD_STATE,
  /** 'loading', 'ready', 'readFailed' or 'newerFormat'. Only 'ready' allows a write. */
  storageStatus: 'loading',
  isHistoryLoaded: false,
  unreadableValueCount: 0,
};

const isRecordUpdate = ({ documentId }) => isRecordDocumentId(documentId);

/**
 * Keeps every document in memory and the store's record state in step with it. Recent workouts
 * load first, and the rest follows in chunks. A change is published only after it is stored.
 */
export function createDocumentCache(storage, store) {
  const documentStorage = createDocumentStorage(storage);
  const documents = new Map();
  const runExclusively = pLimit(1);
  let olderKeys = [];
  let resolveHistory;
  const historyLoaded = new Promise((resolve) => {
    resolveHistory = resolve;
  });

  async function readDocuments(keys) {
    const updates = await documentStorage.readDocuments(keys);
    for (const { documentId, data } of updates) documents.set(documentId, data);
    return updates.filter(isRecordUpdate);
  }

  function publish(updates) {
    store.setState((state) =>
      updateRecordState(state, updates, { marksRecords: state.isHistoryLoaded }),
    );
  }

  async function loadRecent() {
    const { workoutKeys, voiceLogKeys, otherKeys } = await documentStorage.listKeys();
    olderKeys = workoutKeys.slice(0, -RECENT_WORKOUT_COUNT).concat(voiceLogKeys);
    publish(await readDocuments([...otherKeys, ...workoutKeys.slice(-RECENT_WORKOUT_COUNT)]));
  }

  async function loadHistory() {
    let olderState = EMPTY_RECORD_STATE;
    for (const keys of splitIntoChunks(olderKeys, HISTORY_CHUNK_SIZE)) {
      await yieldToEventLoop();
      olderState = updateRecordState(olderState, await readDocuments(keys), { marksRecords: true });
    }
    const unreadableValueCount = await documentStorage.backUpUnreadableValues();
    olderKeys = [];
    store.setState((state) => ({
      ...joinRecordStates(state, olderState),
      isHistoryLoaded: true,
      unreadableValueCount,
    }));
    resolveHistory();
  }

  /** Runs `task` after all earlier writes, so that it reads what they stored. */
  function runTransaction(task) {
    return runExclusively(() => {
      const { storageStatus } = store.getState();
      if (storageStatus === 'ready') return task();
      throw new CodedError('writeFailed', `Cannot write while storageStatus is ${storageStatus}.`);
    });
  }

  /** Stores `update(currentData)` for each `[documentId, update]` in order. Call it in a transaction. */
  async function updateDocuments(updatersByDocumentId) {
    const isUnloaded = olderKeys.some((key) => updatersByDocumentId.has(parseStorageKey(key)));
    if (isUnloaded) await historyLoaded;

    const updates = [];
    try {
      for (const [documentId, update] of updatersByDocumentId) {
        const previous = documents.get(documentId);
        const data = update(previous);
        await documentStorage.writeDocument(documentId, data);
        documents.set(documentId, data);
        updates.push({ documentId, previous, data });
      }
    } finally {
      if (updates.some(isRecordUpdate)) publish(updates.filter(isRecordUpdate));
    }
  }

  function listRecordDocuments() {
    return [...documents]
      .map(([documentId, data]) => ({ documentId, data }))
      .filter(isRecordUpdate);
  }

  async function removeRecordDocuments() {
    await documentStorage.removeRecordDocuments();
    for (const { documentId } of listRecordDocuments()) documents.delete(documentId);
    store.setState({ ...EMPTY_RECORD_STATE, unreadableValueCount: 0 });
  }

  return {
    loadRecent,
    loadHistory,
    waitForHistory: () => historyLoaded,
    getDocument: (documentId) => documents.get(documentId),
    isUnreadable: documentStorage.isUnreadable,
    listRecordDocuments,
    runTransaction,
    updateDocuments,
    removeRecordDocuments,
  };
}
