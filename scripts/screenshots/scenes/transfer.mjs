import { press, scrollDown, waitForText } from '../sceneSteps.mjs';

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

// [name, weight, reps, set count]
const STRONG_EXERCISES = [
  ['Bench Press (Barbell)', 185, 5, 4],
  ['Squat (Barbell)', 245, 5, 4],
  ['Bent Over Row (Barbell)', 155, 8, 3],
  ['Incline Bench Press (Dumbbell)', 60, 10, 3],
  ['Lateral Raise (Dumbbell)', 20, 15, 2],
  ['Bicep Curl (Dumbbell)', 30, 12, 2],
  ['Low Bar Squat (Barbell)', 265, 3, 2],
  ['Seesaw (Dumbbell)', 35, 10, 1],
  ['Lat Pulldown (Cable)', 140, 10, 3],
  ['Leg Press', 360, 12, 2],
  ['Pull Up', 0, 8, 2],
  ['Log Press', 135, 5, 1],
  ['Running (Treadmill)', 0, 0, 1],
];

function createStrongExport(workoutCount) {
  const rows = Array.from({ length: workoutCount }, (_, workoutIndex) => {
    const day = new Date(Date.UTC(2024, 2, 4 + workoutIndex * 3)).toISOString().slice(0, 10);
    return STRONG_EXERCISES.filter((_, index) => (index + workoutIndex) % 2 === 0).flatMap(
      ([name, weight, reps, setCount]) =>
        Array(setCount).fill(`${day} 17:30:00,A,58m,${name},1,${weight},${reps},0,0,,,`),
    );
  }).flat();
  const typoRow = '2024-03-04 17:30:00,A,58m,Squat (Barbell),1,245,555,0,0,,,';
  return [STRONG_HEADER, typoRow, ...rows].join('\n');
}

async function openImport(page) {
  await press(page, 'Settings');
  await press(page, /^Import/);
}

async function chooseFile(page, text, name = 'strong_workouts.csv') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function previewExport(page, workoutCount = 214) {
  await chooseFile(page, createStrongExport(workoutCount));
  await press(page, /^Pounds/);
  await waitForText(page, 'From Strong');
}

async function openPreview(page) {
  await openImport(page);
  await previewExport(page);
}

async function completeImport(page) {
  await openPreview(page);
  await press(page, 'Import 214 workouts');
  await waitForText(page, 'Your history is here');
}

async function reopenImport(page) {
  await completeImport(page);
  await press(page, 'Done');
  await press(page, /^Import/);
}

/** After 100 more writes, each write hangs or, with `isRejected`, fails. */
async function interruptImport(page, isRejected) {
  await openPreview(page);
  await page.evaluate((rejects) => {
    const { storage } = window.repcallPreview.services;
    const setItem = storage.setItem.bind(storage);
    let writeCount = 0;
    storage.setItem = (key, value) => {
      writeCount += 1;
      if (writeCount <= 100) return setItem(key, value);
      return rejects ? Promise.reject(new Error('disk is full')) : new Promise(() => {});
    };
  }, isRejected);
  await press(page, 'Import 214 workouts');
  await waitForText(page, isRejected ? 'The import stopped' : '36%');
}

function createFileScene(name, text, expectedText, fileName) {
  return {
    name,
    run: async (page) => {
      await openImport(page);
      await chooseFile(page, text, fileName);
      await waitForText(page, expectedText);
    },
  };
}

function createScene(name, ...steps) {
  return {
    name,
    run: async (page) => {
      for (const step of steps) await step(page);
    },
  };
}

async function openExport(page) {
  await press(page, 'Settings');
  await press(page, 'Export');
}

async function exportPdf(page, isRejected) {
  await page.evaluate((rejects) => {
    window.repcallPreview.services.files.createPdfFile = () =>
      rejects ? Promise.reject(new Error('disk is full')) : new Promise(() => {});
  }, isRejected);
  await press(page, 'PDF');
}

async function stallUndo(page) {
  await page.evaluate(() => {
    window.repcallPreview.services.storage.setItem = () => new Promise(() => {});
  });
  await press(page, 'Undo import');
  await press(page, 'Remove');
  await waitForText(page, 'Undoing the import');
}

async function deleteImportedWorkout(page) {
  await page.evaluate(() =>
    window.repcallPreview.seed(({ store, actions }) =>
      actions.deleteWorkout(store.getState().timeline[0].workout.id),
    ),
  );
}

const SUBSCRIBER = { history: 'month', isPremium: true };

export const SCENES = [
  createScene('import-start', openImport),
  createFileScene('import-unit', createStrongExport(2), 'Pounds or kilos?'),
  createFileScene(
    'import-date-order',
    'date,exercise,set,reps,weight,unit\n3/4/2026 17:05,Squat,1,5,225,lb',
    'Day or month first?',
  ),
  createFileScene('import-refused', 'name,email\n', 'That isn’t a workout export'),
  createFileScene(
    'import-nothing-tracked',
    'Date,Exercise,Category,Weight (kgs),Reps\n2026-03-02,Leg Press,Legs,120,10',
    'Nothing to import',
    'FitNotes_Export.csv',
  ),
  createScene('import-preview', openPreview),
  createScene('import-preview-left-out', openPreview, (page) => scrollDown(page, 430)),
  createScene('import-preview-matched', openPreview, scrollDown),
  createScene('import-exercise-choice', openPreview, (page) => press(page, /^Low Bar Squat/)),
  createScene('import-saving', (page) => interruptImport(page, false)),
  createScene('import-stopped', (page) => interruptImport(page, true)),
  createScene(
    'import-interrupted',
    (page) => interruptImport(page, true),
    (page) => press(page, 'Back'),
  ),
  createScene('import-result', completeImport),
  createScene('import-undo', reopenImport, (page) => press(page, 'Undo import')),
  createScene('import-undoing', completeImport, stallUndo),
  createScene('import-deleted-workout', completeImport, deleteImportedWorkout, openPreview),
  createScene('import-nothing-new', reopenImport, previewExport),
  createScene('import-newer-export', reopenImport, (page) => previewExport(page, 220)),
  { ...createScene('export', openExport), ...SUBSCRIBER },
  {
    ...createScene('export-progress', openExport, (page) => exportPdf(page, false)),
    ...SUBSCRIBER,
  },
  { ...createScene('export-failed', openExport, (page) => exportPdf(page, true)), ...SUBSCRIBER },
  { ...createScene('export-empty', openExport), isPremium: true },
];
