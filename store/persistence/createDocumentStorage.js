import { CodedError } from '../../utils/CodedError';
import { isWellFormedDocument } from './documentChecks';
import {
  BACKUP_KEY_PREFIX,
  SUCCESSOR_SUFFIX,
  createStorageKey,
  isRecordDocumentId,
  isStorageKey,
  parseStorageKey,
  partitionKeys,
} from './documentIds';
import { decodeValue, encodeValue } from './storedValue';

/** Returns the decoded document, or undefined if `text` is corrupt. */
function decodeDocument(documentId, text) {
  try {
    const data = decodeValue(text, documentId);
    return isWellFormedDocument(documentId, data) ? data : undefined;
  } catch (error) {
    if (error.code === 'newerFormat') throw error;
    return undefined;
  }
}

/** Reads and writes documents in AsyncStorage, and never overwrites one that it could not read. */
export function createDocumentStorage(storage) {
  const keysByDocumentId = new Map();
  const unreadableTextByKey = new Map();

  async function listKeys() {
    return partitionKeys(await storage.getAllKeys());
  }

  /** Returns `{ documentId, data }` for each readable key. */
  async function readDocuments(keys) {
    if (keys.length === 0) return [];
    const documents = [];
    for (const [key, text] of await storage.multiGet(keys)) {
      const documentId = parseStorageKey(key);
      const data = decodeDocument(documentId, text);
      if (data === undefined) {
        unreadableTextByKey.set(key, text ?? '');
      } else {
        keysByDocumentId.set(documentId, key);
        documents.push({ documentId, data });
      }
    }
    return documents;
  }

  async function writeDocument(documentId, data) {
    let key = keysByDocumentId.get(documentId) ?? createStorageKey(documentId, data);
    while (unreadableTextByKey.has(key)) key += SUCCESSOR_SUFFIX;
    try {
      await storage.setItem(key, encodeValue(data));
    } catch (cause) {
      throw new CodedError('writeFailed', `Writing ${key} failed: ${cause.message}`, { cause });
    }
    keysByDocumentId.set(documentId, key);
  }

  /** Tells whether the document was stored, is unreadable, and has not been written since. */
  function isUnreadable(documentId) {
    if (keysByDocumentId.has(documentId)) return false;
    return [...unreadableTextByKey.keys()].some((key) => parseStorageKey(key) === documentId);
  }

  /** Copies each unreadable value to its backup key, and returns how many there are. */
  async function backUpUnreadableValues() {
    // A failed copy loses nothing, because the original stays in place.
    await Promise.allSettled(
      [...unreadableTextByKey].map(([key, text]) => storage.setItem(BACKUP_KEY_PREFIX + key, text)),
    );
    return unreadableTextByKey.size;
  }

  /** Removes every record document, with unreadable ones and their backups. */
  async function removeRecordDocuments() {
    const isRecordKey = (key) => isStorageKey(key) && isRecordDocumentId(parseStorageKey(key));
    const allKeys = await storage.getAllKeys();
    const keys = allKeys.filter((key) => isRecordKey(key) || key.startsWith(BACKUP_KEY_PREFIX));
    if (keys.length > 0) await storage.multiRemove(keys);

    for (const key of keys.filter(isRecordKey)) {
      keysByDocumentId.delete(parseStorageKey(key));
      unreadableTextByKey.delete(key);
    }
  }

  return {
    listKeys,
    readDocuments,
    writeDocument,
    isUnreadable,
    backUpUnreadableValues,
    removeRecordDocuments,
  };
}
