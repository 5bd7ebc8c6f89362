import { buildRecords } from '../../domain/import/buildRecords';
import { planImport } from '../../domain/import/planImport';
import { readWorkoutFile } from '../../domain/import/readWorkoutFile';
import { summarizeImport } from '../../domain/import/summarizeImport';
import { selectExercisesById } from '../exercises/exerciseSelectors';
import { selectTimeline } from '../workouts/workoutSelectors';
import { createImportWriter } from './createImportWriter';
import { INITIAL_IMPORT_STATE, selectImportFlow } from './transferSelectors';

const CHOICES_VALUE_NAME = 'importExerciseChoices';
const QUESTION_CODES = ['unitRequired', 'ambiguousDates'];
const WRITING_STEPS = ['saving', 'undoing'];

/** The steps of the Import screen. No action rejects: a failure becomes the 'failed' step. */
export function createImportFlow(context) {
  const { store, services, database } = context;
  const writer = createImportWriter(context);
  // The picked file's rows and the plan are large and never rendered, so they stay out of the state.
  let draft = null;
  let latestTaskId = 0;

  const getFlow = () => selectImportFlow(store.getState());
  const isWriting = () => WRITING_STEPS.includes(getFlow().step);

  /** Runs `task(update)`. Once a later task has started, `update` and a failure have no effect. */
  async function runTask(task) {
    latestTaskId += 1;
    const taskId = latestTaskId;
    const update = (changes) => {
      if (taskId === latestTaskId) store.setState({ importFlow: { ...getFlow(), ...changes } });
      return taskId === latestTaskId;
    };
    try {
      await task(update);
    } catch (error) {
      const code = getFlow().step === 'undoing' ? 'undoFailed' : error.code;
      const step = QUESTION_CODES.includes(code) ? 'question' : 'failed';
      update({ step, error: { code, details: error.details } });
    }
  }

  async function buildPreview(currentDraft, update) {
    await database.waitForHistory();
    const { options } = getFlow();
    const parsedFile = await buildRecords(currentDraft.file, {
      ...options,
      exercises: [...selectExercisesById(store.getState()).values()],
      now: services.clock.now(),
      exerciseChoices: currentDraft.exerciseChoices,
      onProgress: (fraction) => update({ progress: (1 + fraction) / 2 }),
    });
    const plan = await planImport(parsedFile, {
      timeline: selectTimeline(store.getState()),
      getRecord: database.getRecord,
      restoresDeletedWorkouts: options.restoresDeletedWorkouts,
    });
    const preview = summarizeImport(parsedFile, plan);
    const isCurrent = update({ step: 'preview', preview, isPreviewStale: false, error: null });
    if (isCurrent) currentDraft.plan = plan;
  }

  async function pickImportFile() {
    if (isWriting()) return;
    await runTask(async (update) => {
      const pickedFile = await services.files.pickTextFile({
        onPicked: (fileName) => update({ ...INITIAL_IMPORT_STATE, step: 'reading', fileName }),
      });
      if (!pickedFile) return;
      const file = await readWorkoutFile(pickedFile.text, (fraction) =>
        update({ progress: fraction / 2 }),
      );
      if (!update({ progress: 0.5 })) return;
      draft = { file, exerciseChoices: new Map(database.getValue(CHOICES_VALUE_NAME)), plan: null };
      await buildPreview(draft, update);
    });
  }

  function updateImportOptions(changes) {
    return runTask((update) => {
      const { step, options } = getFlow();
      const nextStep = step === 'question' ? 'reading' : step;
      update({ step: nextStep, options: { ...options, ...changes }, isPreviewStale: true });
      return buildPreview(draft, update);
    });
  }

  /** `choice` is as in `resolveExercises`. It is remembered for later imports once one is saved. */
  function chooseImportExercise(sourceKey, choice) {
    draft.exerciseChoices = new Map(draft.exerciseChoices).set(sourceKey, choice);
    return updateImportOptions({});
  }

  async function saveImport() {
    const { step, isPreviewStale, fileName, preview } = getFlow();
    if (step !== 'preview' || isPreviewStale) return;
    await runTask(async (update) => {
      const { plan, exerciseChoices } = draft;
      draft = null;
      update({ step: 'saving', progress: 0 });
      await database.setValue(CHOICES_VALUE_NAME, [...exerciseChoices]);
      const onProgress = (progress) => update({ progress });
      await writer.saveImport(plan, { app: preview.app, fileName, onProgress });
      update({ step: 'saved' });
      services.haptics.playSuccess();
    });
  }

  /** Resolves to whether the last import was removed completely. */
  async function undoImport() {
    if (isWriting()) return false;
    await runTask(async (update) => {
      update({ ...INITIAL_IMPORT_STATE, step: 'undoing' });
      await writer.undoImport({ onProgress: (progress) => update({ progress }) });
      update(INITIAL_IMPORT_STATE);
    });
    return getFlow().step === 'idle';
  }

  /** Discards the picked file. A save or an undo in progress continues. */
  function resetImport() {
    if (isWriting()) return;
    draft = null;
    runTask((update) => update(INITIAL_IMPORT_STATE));
  }

  /** Erases what this device remembers of earlier imports. The imported records are not affected. */
  async function forgetImports() {
    await database.setValue(CHOICES_VALUE_NAME, null);
    await writer.clearReceipt();
  }

  return {
    loadReceipt: writer.loadReceipt,
    actions: {
      pickImportFile,
      updateImportOptions,
      chooseImportExercise,
      saveImport,
      undoImport,
      resetImport,
      forgetImports,
    },
  };
}
