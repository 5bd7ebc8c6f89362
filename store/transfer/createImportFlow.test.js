import { MAX_FILE_SIZE_BYTES, MAX_SETS_PER_WORKOUT } from '../../domain/import/importLimits';
import { createStrongFile, previewImport, runImport } from '../../test/support/importFiles';
import { createEntry, getExerciseId, startTestStore } from '../../test/support/startTestStore';
import { selectExercises } from '../exercises/exerciseSelectors';
import { selectLoggedWorkouts } from '../workouts/workoutSelectors';
import { selectImportFlow, selectLastImport } from './transferSelectors';

const FIRST_DAY_ROWS = [{ weight: 225 }, { weight: 235 }];
const SECOND_DAY_ROW = { date: '2026-03-04 07:10:00', weight: 245 };
const FILE = createStrongFile(...FIRST_DAY_ROWS);
const NEWER_FILE = createStrongFile(...FIRST_DAY_ROWS, { weight: 135 }, SECOND_DAY_ROW);
const CUSTOM_FILE = createStrongFile({ name: 'Seesaw (Dumbbell)', weight: 35 });
const LONG_FILE = createStrongFile(
  ...Array.from({ length: 50 }, (_, index) => ({ date: `2026-03-02 10:${10 + index}:00` })),
);

const listSets = ({ select }) => select(selectLoggedWorkouts).flatMap(({ sets }) => sets);
const listWeights = (appStore) => listSets(appStore).map(({ weight }) => weight);
const listCustomNames = ({ select }) =>
  select(selectExercises)
    .filter(({ isCustom }) => isCustom)
    .map(({ name }) => name);

async function startWithImport(text = FILE) {
  const appStore = await startTestStore();
  await runImport(appStore, text);
  return appStore;
}

async function editFirstSet(appStore, changes) {
  await appStore.database.saveRecords(() => ({ sets: [{ ...listSets(appStore)[0], ...changes }] }));
}

/** Imports `LONG_FILE` until the disk fills up, then restarts the app with space available. */
async function restartAfterInterruption() {
  const appStore = await startTestStore();
  const { controls } = appStore.services.storage;
  const unsubscribe = appStore.store.subscribe(({ timeline }) => {
    controls.isDiskFull = timeline.length > 0;
  });
  await runImport(appStore, LONG_FILE);
  unsubscribe();
  controls.isDiskFull = false;
  return startTestStore(appStore.services);
}

describe('preview', () => {
  test('nothing is written before the lifter confirms', async () => {
    const appStore = await startTestStore();
    const { writes } = appStore.services.storage.controls;
    const writeCount = writes.length;
    await previewImport(appStore, FILE);

    expect(writes).toHaveLength(writeCount);
  });

  test('left-out rows are counted by exercise and reason', async () => {
    const text = createStrongFile({ name: 'Leg Press' }, { reps: 500 }, { name: 'Leg Press' });
    const { preview } = await previewImport(await startTestStore(), text);

    expect(preview.skippedGroups).toMatchObject([
      { exerciseName: 'Squat (Barbell)', reason: 'outOfRange', setCount: 1, rowNumbers: [3] },
      { exerciseName: 'Leg Press', reason: 'machine', setCount: 2 },
    ]);
  });

  test('a workout dated in the future is left out', async () => {
    const text = createStrongFile({ date: '2096-03-02 17:05:10' });
    const { preview } = await previewImport(await startTestStore(), text);

    expect(preview.skippedGroups).toMatchObject([{ reason: 'futureDate' }]);
  });

  test('a file over the size limit fails', async () => {
    const { services, actions, select } = await startTestStore();
    services.files.controls.pickedFile = {
      name: 'a.csv',
      text: FILE,
      size: MAX_FILE_SIZE_BYTES + 1,
    };
    await actions.pickImportFile();

    expect(select(selectImportFlow)).toMatchObject({
      step: 'failed',
      error: { code: 'fileTooLarge' },
    });
  });

  test('a file that is discarded while it is read shows no preview', async () => {
    const { services, actions, select } = await startTestStore();
    services.files.controls.pickedFile = { name: 'a.csv', text: FILE };
    const picking = actions.pickImportFile();
    actions.resetImport();
    await picking;

    expect(select(selectImportFlow).step).toBe('idle');
  });
});

describe('saving', () => {
  test('imported sets count toward records', async () => {
    const { select } = await startWithImport(NEWER_FILE);

    expect(select(selectLoggedWorkouts).at(-1).exerciseLogs[0].record.set.weight).toBe(245);
  });

  test('imported records are queued for sync', async () => {
    const { database } = await startWithImport(CUSTOM_FILE);
    const collections = database.listPendingRecords().map(({ collection }) => collection);

    expect(collections.sort()).toEqual(['exercises', 'sets', 'workouts']);
  });

  test('the largest workout fits well within one storage value', async () => {
    const { services } = await startWithImport(
      createStrongFile(...Array(MAX_SETS_PER_WORKOUT).fill({})),
    );

    expect(Math.max(...services.storage.controls.writes.map(({ length }) => length))).toBeLessThan(
      500_000,
    );
  });

  test('a workout logged in Repcall in the same minute is skipped', async () => {
    const appStore = await startTestStore();
    const workoutId = await appStore.actions.addPastWorkout('2026-03-02 17:05');
    await appStore.actions.addSets({
      entries: [createEntry('Squat', 5, 100)],
      source: 'manual',
      workoutId,
    });
    await runImport(appStore, NEWER_FILE);

    expect(listWeights(appStore)).toEqual([100, 245]);
  });

  test('an interrupted import is reported after a restart', async () => {
    const { select } = await restartAfterInterruption();

    expect(select(selectLastImport)).toMatchObject({ isComplete: false, workoutCount: 20 });
  });

  test('running an interrupted import again completes it', async () => {
    const appStore = await restartAfterInterruption();
    await runImport(appStore, LONG_FILE);

    expect(listSets(appStore)).toHaveLength(50);
  });
});

describe('importing again', () => {
  test('the same file adds nothing', async () => {
    const { preview } = await previewImport(await startWithImport(), FILE);

    expect(preview).toMatchObject({ setCount: 0, existingCounts: { imported: 1 } });
  });

  test('a newer export adds only what is new', async () => {
    const appStore = await startWithImport();
    await runImport(appStore, NEWER_FILE);

    expect(listWeights(appStore)).toEqual([225, 235, 135, 245]);
  });

  test('a row that was inserted in the other app is added once', async () => {
    const appStore = await startWithImport();
    const editedFile = createStrongFile({ weight: 135 }, ...FIRST_DAY_ROWS);
    await runImport(appStore, editedFile);
    await runImport(appStore, editedFile);

    expect(listWeights(appStore).sort()).toEqual([135, 225, 235]);
  });

  test('a row that was edited in the other app is not added twice', async () => {
    const editedFile = createStrongFile({ weight: 230 }, FIRST_DAY_ROWS[1]);

    expect((await previewImport(await startWithImport(), editedFile)).preview.setCount).toBe(0);
  });

  test('an exercise that was renamed in the other app is not added twice', async () => {
    const renamedFile = FILE.replaceAll('Squat (Barbell)', 'Kniebeuge (Langhantel)');

    expect((await previewImport(await startWithImport(), renamedFile)).preview.setCount).toBe(0);
  });

  test.each([
    ['corrected', { weight: 100 }, [100, 235]],
    ['deleted', { deleted: true }, [235]],
  ])('a set that the lifter %s stays so', async (_, changes, expectedWeights) => {
    const appStore = await startWithImport();
    await editFirstSet(appStore, changes);
    await runImport(appStore, FILE);

    expect(listWeights(appStore)).toEqual(expectedWeights);
  });

  test.each([
    [false, []],
    [true, [225, 235]],
  ])(
    'with restoresDeletedWorkouts %s, a deleted workout gives %j',
    async (restoresDeletedWorkouts, expectedWeights) => {
      const appStore = await startWithImport();
      await appStore.actions.deleteWorkout(listSets(appStore)[0].workoutId);
      await runImport(appStore, FILE, { unit: 'lb', restoresDeletedWorkouts });

      expect(listWeights(appStore)).toEqual(expectedWeights);
    },
  );

  test('a workout that the lifter emptied and then deleted stays deleted', async () => {
    const appStore = await startWithImport(CUSTOM_FILE);
    const [{ workoutId }] = listSets(appStore);
    await editFirstSet(appStore, { deleted: true });
    await appStore.actions.deleteWorkout(workoutId);
    await runImport(appStore, CUSTOM_FILE);

    expect(listSets(appStore)).toEqual([]);
  });

  test('a restored workout lacks the set that the lifter had deleted', async () => {
    const appStore = await startWithImport();
    await editFirstSet(appStore, { deleted: true });
    await appStore.actions.deleteWorkout(listSets(appStore)[0].workoutId);
    await runImport(appStore, FILE, { unit: 'lb', restoresDeletedWorkouts: true });

    expect(listWeights(appStore)).toEqual([235]);
  });

  test('a mapping is remembered for the next export', async () => {
    const appStore = await startTestStore();
    const exerciseId = getExerciseId('Arnold Press');
    await previewImport(appStore, CUSTOM_FILE);
    await appStore.actions.chooseImportExercise('seesaw (dumbbell)', { exerciseId });
    await appStore.actions.saveImport();
    await runImport(appStore, CUSTOM_FILE.replace('2026-03-02', '2026-03-09'));

    expect(listSets(appStore)).toMatchObject([{ exerciseId }, { exerciseId }]);
  });

  test('two devices derive the same records from one file', async () => {
    const listIds = ({ database }) => database.listPendingRecords().map(({ record }) => record.id);

    expect(listIds(await startWithImport(CUSTOM_FILE))).toEqual(
      listIds(await startWithImport(CUSTOM_FILE)),
    );
  });

  test('a later import on another device is older than an edit', async () => {
    const firstDevice = await startWithImport();
    await editFirstSet(firstDevice, { weight: 100 });
    const secondDevice = await startWithImport();

    expect(listSets(secondDevice)[0].updatedAt).toBeLessThan(listSets(firstDevice)[0].updatedAt);
  });
});

test('forgetImports leaves no file name in storage', async () => {
  const { actions, services } = await startWithImport();
  await actions.forgetImports();

  expect([...services.storage.controls.values.values()].join()).not.toContain('export.csv');
});

describe('undo', () => {
  test('works after a restart', async () => {
    const appStore = await startTestStore((await startWithImport()).services);
    await appStore.actions.undoImport();

    expect(appStore.store.getState().timeline).toEqual([]);
  });

  test('removes only what the last import added', async () => {
    const appStore = await startWithImport();
    await runImport(appStore, NEWER_FILE);
    await appStore.actions.undoImport();

    expect(listWeights(appStore)).toEqual([225, 235]);
  });

  test('covers both runs of an interrupted import', async () => {
    const appStore = await restartAfterInterruption();
    await runImport(appStore, LONG_FILE);
    await appStore.actions.undoImport();

    expect(listSets(appStore)).toEqual([]);
  });

  test('removes the exercises that the import created', async () => {
    const appStore = await startWithImport(CUSTOM_FILE);
    await appStore.actions.undoImport();

    expect(listCustomNames(appStore)).toEqual([]);
  });

  test('keeps a set that the lifter added, and its exercise', async () => {
    const appStore = await startWithImport(CUSTOM_FILE);
    const [{ workoutId, exerciseId }] = listSets(appStore);
    const entries = [createEntry('Squat', 5, 40, { exerciseId })];
    await appStore.actions.addSets({ entries, source: 'manual', workoutId });
    await appStore.actions.undoImport();

    expect([listWeights(appStore), listCustomNames(appStore)]).toEqual([[40], ['Seesaw']]);
  });

  test('importing afterwards brings the records back, in the corrected unit', async () => {
    const appStore = await startWithImport(CUSTOM_FILE);
    await appStore.actions.undoImport();
    await runImport(appStore, CUSTOM_FILE, { unit: 'kg' });

    expect([listSets(appStore), listCustomNames(appStore)]).toMatchObject([
      [{ weight: 35, unit: 'kg' }],
      ['Seesaw'],
    ]);
  });

  test('importing afterwards brings back sets of an earlier workout', async () => {
    const appStore = await startWithImport();
    await runImport(appStore, NEWER_FILE);
    await appStore.actions.undoImport();
    await runImport(appStore, NEWER_FILE);

    expect(listWeights(appStore)).toEqual([225, 235, 135, 245]);
  });

  test('a failed write is reported and can be retried', async () => {
    const { actions, services, select } = await startWithImport();
    services.storage.controls.isDiskFull = true;
    await actions.undoImport();
    expect(select(selectImportFlow).error.code).toBe('undoFailed');

    services.storage.controls.isDiskFull = false;
    expect(await actions.undoImport()).toBe(true);
  });
});
