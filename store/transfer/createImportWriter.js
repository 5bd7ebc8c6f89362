import { createReceipt, listImportedSets } from '../../domain/import/importReceipt';
import { toImportStamp } from '../../domain/import/importStamp';
import { splitIntoChunks } from '../../utils/collections';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { selectTimeline } from '../workouts/workoutSelectors';

const RECEIPT_VALUE_NAME = 'importReceipt';
const WORKOUTS_PER_WRITE = 20;

const markDeleted = (record) => ({ ...record, deleted: true });

/** Saves and undoes imports. Each workout is one atomic write, so either can stop at any point. */
export function createImportWriter({ store, services, database }) {
  function loadReceipt() {
    store.setState({ importReceipt: database.getValue(RECEIPT_VALUE_NAME) });
  }

  async function saveReceipt(receipt) {
    await database.setValue(RECEIPT_VALUE_NAME, receipt);
    loadReceipt();
  }

  function saveRecords(buildRecords) {
    return database.saveRecords(buildRecords, { editedAt: toImportStamp(services.clock.now()) });
  }

  async function saveInChunks(items, buildRecords, onProgress) {
    const chunks = splitIntoChunks(items, WORKOUTS_PER_WRITE);
    for (const [index, chunk] of chunks.entries()) {
      await saveRecords(() => buildRecords(chunk));
      onProgress((index + 1) / chunks.length);
      await yieldToEventLoop();
    }
  }

  /** Sync can store a record between the preview and the write; an import never replaces it. */
  function omitExisting(collection, records) {
    return records.filter((record) => database.getRecord(collection, record)?.deleted !== false);
  }

  async function saveImport(plan, { app, fileName, onProgress }) {
    const source = { app, fileName, importedAt: services.clock.now() };
    const receipt = createReceipt(plan, source, store.getState().importReceipt);
    await saveReceipt(receipt);
    await saveRecords(() => ({ exercises: omitExisting('exercises', plan.newExercises) }));
    await saveInChunks(
      plan.additions,
      (additions) => ({
        workouts: omitExisting(
          'workouts',
          additions.map(({ workout }) => workout),
        ),
        sets: omitExisting(
          'sets',
          additions.flatMap(({ sets }) => sets),
        ),
      }),
      onProgress,
    );
    await saveReceipt({ ...receipt, isComplete: true });
  }

  function listUnusedExercises(exerciseIds) {
    const { storedRoutines, timeline } = store.getState();
    const routines = storedRoutines.filter((routine) => !routine.deleted);
    const usedIds = new Set([
      ...Object.keys(timeline.at(-1)?.latestExerciseLogs ?? {}),
      ...routines.flatMap(({ items }) => items.map((item) => item.exerciseId)),
    ]);
    return exerciseIds
      .filter((id) => !usedIds.has(id))
      .map((id) => database.getRecord('exercises', { id }))
      .filter((exercise) => exercise?.deleted === false);
  }

  async function undoImport({ onProgress }) {
    await database.waitForHistory();
    const receipt = store.getState().importReceipt;
    // Newest first, because a change recomputes the records of every later workout.
    const items = listImportedSets(receipt, selectTimeline(store.getState())).reverse();
    await saveInChunks(
      items,
      (chunk) => ({
        workouts: chunk
          .filter((item) => item.removesWorkout)
          .map((item) => markDeleted(item.workout)),
        sets: chunk.flatMap(({ sets }) => sets.map(markDeleted)),
      }),
      onProgress,
    );
    await saveRecords(() => ({
      exercises: listUnusedExercises(receipt.exerciseIds).map(markDeleted),
    }));
    await saveReceipt(null);
  }

  return { loadReceipt, clearReceipt: () => saveReceipt(null), saveImport, undoImport };
}
