import { generateSampleHistory } from '../../dev/sample/generateSampleHistory';
import { previewImport, runImport } from '../../test/support/importFiles';
import { createEntry, logPastWorkout, startTestStore } from '../../test/support/startTestStore';
import { selectExercise } from '../exercises/exerciseSelectors';
import { selectLoggedWorkouts } from '../workouts/workoutSelectors';

async function startSubscriberStore() {
  const appStore = await startTestStore();
  await appStore.services.billing.controls.subscribe();
  await appStore.actions.refreshEntitlement();
  return appStore;
}

async function startWithHistory(workoutCount) {
  const appStore = await startSubscriberStore();
  await appStore.database.saveRecords((now) => {
    const history = generateSampleHistory({ workoutCount, now });
    // The CSV has no warm-up column.
    return { ...history, sets: history.sets.map((set) => ({ ...set, isWarmup: false })) };
  });
  return appStore;
}

async function startWithCustomExercise(name) {
  const appStore = await startSubscriberStore();
  const exercise = {
    id: 'custom',
    name,
    muscleGroup: 'chest',
    equipment: 'barbell',
    aliases: [],
    isCustom: true,
    deleted: false,
  };
  await appStore.database.saveRecords(() => ({ exercises: [exercise] }));
  const workoutId = await logPastWorkout(appStore, 1, [
    createEntry('Squat', 5, 61.125, { exerciseId: 'custom', unit: 'kg' }),
  ]);
  return { ...appStore, workoutId };
}

async function exportFile({ actions, services }, options) {
  await (await actions.createExportFile(options)).share();
  return services.files.controls.sharedFiles.at(-1);
}

function describeLog({ select }) {
  return select(selectLoggedWorkouts).map(({ workout, sets, volumeLb, exerciseLogs }) => ({
    localStartTime: workout.localStartTime,
    volumeLb,
    sets: sets.map(({ exerciseId, reps, weight, unit }) => [
      select(selectExercise, exerciseId).name,
      reps,
      weight,
      unit,
    ]),
    records: exerciseLogs.map(({ record }) => record?.valueLb),
  }));
}

async function importIntoFreshInstall(appStore) {
  const freshStore = await startTestStore();
  await runImport(freshStore, (await exportFile(appStore, { format: 'csv' })).text, {});
  return freshStore;
}

describe('CSV', () => {
  test('sets are in logged order, numbered within their exercise, in the unit entered', async () => {
    const appStore = await startSubscriberStore();
    const workoutId = await appStore.actions.addPastWorkout('2026-03-02 17:05');
    const entries = [
      createEntry('Squat', 5, 225),
      createEntry('Deadlift', 3, 142.5, { unit: 'kg' }),
      createEntry('Squat', 4, 225),
    ];
    await appStore.actions.addSets({ entries, source: 'manual', workoutId });

    expect((await exportFile(appStore, { format: 'csv' })).text.split('\r\n')).toEqual([
      'date,exercise,set,reps,weight,unit',
      '2026-03-02 17:05,Squat,1,5,225,lb',
      '2026-03-02 17:05,Deadlift,1,3,142.5,kg',
      '2026-03-02 17:05,Squat,2,4,225,lb',
      '',
    ]);
  });

  test('one workout is exported without the others', async () => {
    const appStore = await startSubscriberStore();
    await logPastWorkout(appStore, 2, [createEntry('Deadlift', 5, 315)]);
    const workoutId = await logPastWorkout(appStore, 1, [createEntry('Squat', 5, 225)]);
    const { text } = await exportFile(appStore, { format: 'csv', workoutId });

    expect(text.match(/Squat|Deadlift/g)).toEqual(['Squat']);
  });

  test('the active workout is included', async () => {
    const appStore = await startSubscriberStore();
    await appStore.actions.addSets({ entries: [createEntry('Squat', 5, 225)], source: 'manual' });

    expect((await exportFile(appStore, { format: 'csv' })).text).toContain('Squat,1,5,225,lb');
  });

  test('a name that is a formula stays text', async () => {
    const { text } = await exportFile(await startWithCustomExercise('=1+1'), { format: 'csv' });

    expect(text).toContain(`,"'=1+1",`);
  });
});

describe('round trip', () => {
  test('a fresh install has the same sets, volume and records', async () => {
    const appStore = await startWithHistory(60);

    expect(describeLog(await importIntoFreshInstall(appStore))).toEqual(describeLog(appStore));
  });

  test.each(['=1+1', "'=1+1", '-5 Curl', '<b>', 'Press, "strict"', 'Leg Press', 'Bench', '💪'])(
    'the name %s survives',
    async (name) => {
      const appStore = await startWithCustomExercise(name);

      expect(describeLog(await importIntoFreshInstall(appStore))).toEqual(describeLog(appStore));
    },
  );

  test('the device that exported the file imports nothing from it', async () => {
    const appStore = await startWithHistory(3);
    const { text } = await exportFile(appStore, { format: 'csv' });

    expect((await previewImport(appStore, text)).preview.setCount).toBe(0);
  });
});

describe('PDF', () => {
  test.each([
    ['one workout', true],
    ['all workouts', false],
  ])('markup in a name stays text in the report of %s', async (_, isOneWorkout) => {
    const appStore = await startWithCustomExercise('<i>Press</i>');
    const { html } = await exportFile(appStore, {
      format: 'pdf',
      workoutId: isOneWorkout ? appStore.workoutId : undefined,
    });

    expect(html).toContain('&lt;i&gt;Press&lt;/i&gt;');
    expect(html).not.toContain('<i>');
  });

  test('the report of all workouts holds every set', async () => {
    const { html } = await exportFile(await startWithHistory(60), { format: 'pdf' });

    expect(html.match(/class="set"/g)).toHaveLength(60 * 25);
  });

  test.each([
    [60, 'Volume by month'],
    [400, 'Volume by year'],
  ])('the report of %i workouts charts "%s"', async (workoutCount, heading) => {
    expect(
      (await exportFile(await startWithHistory(workoutCount), { format: 'pdf' })).html,
    ).toContain(heading);
  });
});

test.each(['csv', 'pdf'])('a long %s export reports its progress', async (format) => {
  const onProgress = jest.fn();
  await exportFile(await startWithHistory(250), { format, onProgress });

  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
});

test('the free tier cannot export', async () => {
  const { actions } = await startTestStore();

  await expect(actions.createExportFile({ format: 'csv' })).rejects.toMatchObject({
    code: 'premiumRequired',
  });
});
