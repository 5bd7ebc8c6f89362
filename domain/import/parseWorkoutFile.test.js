import { validate as isUuid, version as getUuidVersion } from 'uuid';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { createStrongFile, parseText, readImportFixture } from '../../test/support/importFiles';
import { MAX_FILE_SIZE_BYTES, MAX_SETS_PER_WORKOUT } from './importLimits';

const parseRows = (...rows) => parseText(createStrongFile(...rows));

describe('sample exports', () => {
  test.each([
    [
      'strong-no-unit.csv',
      ['2026-03-02 17:05', '2026-03-04 07:10'],
      [
        'Bench Press 10 × 95 lb warm-up',
        'Bench Press 5 × 185 lb',
        'Bench Press 4 × 185 lb',
        'Squat 12 × 135 lb',
      ],
      ['cable', 'outOfRange'],
    ],
    ['strong-german.csv', ['2026-03-02 17:05'], ['Deadlift 5 × 140 lb'], ['bodyweight']],
    ['strong-2017.csv', ['2017-02-06 18:00'], ['Squat 5 × 82.5 kg', 'Bench Press 5 × 60 kg'], []],
    [
      'strong-decimal-comma.csv',
      ['2026-03-02 17:05'],
      ['Hammer Curl 10 × 17.5 kg', 'Zottman Twist 10 × 25 lb'],
      ['bodyweight'],
    ],
    ['strong-quoted.csv', ['2026-03-02 17:05'], ['Incline Dumbbell Press 9 × 22.68 kg'], []],
    [
      'hevy-french.csv',
      ['2026-02-09 07:00', '2026-08-03 18:20'],
      ['Lateral Raise 15 × 8 kg', 'Squat 8 × 60 kg warm-up', 'Squat 5 × 102.5 kg'],
      [],
    ],
    ['hevy-lb.csv', ['2026-03-04 06:45'], ['Barbell Row 8 × 155 lb'], ['cardio']],
    ['fitnotes.csv', ['2026-03-02 00:00'], ['Bench Press 8 × 70 kg'], ['machine', 'malformed']],
  ])('%s gives its expected result', async (fileName, startTimes, setTexts, skipReasons) => {
    const result = await parseText(readImportFixture(fileName));

    expect(result.workouts.map((workout) => workout.localStartTime)).toEqual(startTimes);
    expect(result).toMatchObject({ setTexts, skipReasons });
  });

  test('a skipped row has the number that a spreadsheet shows', async () => {
    const { skippedRows } = await parseText(readImportFixture('strong-no-unit.csv'));

    expect(skippedRows[0]).toMatchObject({
      rowNumber: 6,
      exerciseName: 'Triceps Pushdown (Cable)',
    });
  });
});

describe('layouts', () => {
  test('a Strong header in an unlisted language is read by position', async () => {
    const text = [
      'Fecha,Nombre del entrenamiento,Duración,Nombre del ejercicio,Orden de la serie,Peso,Rep.,Distancia,Segundos,Notas,Notas del entrenamiento,RPE',
      '2026-03-02 17:05:10,"A",1h 2min,"Squat (Barbell)",1,100,5,0,0,,,',
    ].join('\n');

    expect((await parseText(text)).setTexts).toEqual(['Squat 5 × 100 lb']);
  });

  test('a translated Strong header without note columns is read by position', async () => {
    const text = [
      'Fecha,Nombre,Duración,Ejercicio,Serie,Peso,Rep.,Distancia,Segundos,RPE',
      '2026-03-02 17:05:10,"A",1h 2min,"Squat (Barbell)",1,100,5,0,0,',
    ].join('\n');

    expect((await parseText(text)).setTexts).toEqual(['Squat 5 × 100 lb']);
  });

  test.each([
    ['100.0,220.46', 'Squat 5 × 100 kg'],
    ['102.06,225.0', 'Squat 5 × 225 lb'],
    [',225', 'Squat 5 × 225 lb'],
  ])('of the FitNotes weight columns %s, the typed one is read', async (weights, expected) => {
    const text = `Date,Exercise,Category,Weight (kg),Weight (lbs),Reps\n2026-03-02,Barbell Squat,Legs,${weights},5`;

    expect((await parseText(text)).setTexts).toEqual([expected]);
  });

  test.each(['Rest Timer', 'Ruhezeit', 'Note'])('a "%s" row is not a set', async (setOrder) => {
    const result = await parseRows({}, { setOrder, weight: '', reps: '' });

    expect(result).toMatchObject({ setTexts: ['Squat 5 × 225 lb'], skipReasons: [] });
  });
});

describe('units', () => {
  test('a file that names no unit needs one', async () => {
    await expect(parseText(createStrongFile({}), { unit: undefined })).rejects.toMatchObject({
      code: 'unitRequired',
    });
  });

  test('the unit in the file overrides the option', async () => {
    const { sets } = await parseText(readImportFixture('strong-2017.csv'), { unit: 'lb' });

    expect(sets[0].unit).toBe('kg');
  });

  test('a weight without a unit is listed when the file uses both', async () => {
    const rows = ['100,kg', '225,lb', '50,'].map((weight) => `2026-03-02,Squat,1,5,${weight}`);
    const { skipReasons } = await parseText(
      ['date,exercise,set,reps,weight,unit', ...rows].join('\n'),
    );

    expect(skipReasons).toEqual(['unknownUnit']);
  });
});

describe('rows', () => {
  test.each([
    [{ reps: 101 }, 'outOfRange'],
    [{ reps: 7.5 }, 'partialReps'],
    [{ weight: 1501 }, 'outOfRange'],
    [{ weight: -20 }, 'outOfRange'],
    [{ reps: 0 }, 'noReps'],
    [{ weight: '' }, 'noWeight'],
    [{ weight: '#N/A' }, 'malformed'],
    [{ weight: '82,5' }, 'malformed'],
    [{ weight: '82,5', setNote: 'slow' }, 'malformed'],
    [{ name: '' }, 'malformed'],
    [{ date: '2026-02-30 10:00:00' }, 'invalidDate'],
    [{ name: 'Squat (Halt\ufffdre)' }, 'invalidEncoding'],
    [{ name: 'Bulgarian Split Squat', weight: 0 }, 'bodyweight'],
  ])('%j is listed as %s', async (row, reason) => {
    expect(await parseRows(row)).toMatchObject({ setTexts: [], skipReasons: [reason] });
  });

  test('identical rows are separate sets', async () => {
    const { sets } = await parseRows({}, {}, {});

    expect(new Set(sets.map((set) => set.id)).size).toBe(3);
  });

  test('an exercise that returns later in the workout keeps its position', async () => {
    const { setTexts } = await parseRows({}, { name: 'Deadlift (Barbell)' }, { weight: 135 });

    expect(setTexts).toEqual(['Squat 5 × 225 lb', 'Deadlift 5 × 225 lb', 'Squat 5 × 135 lb']);
  });

  test('a row that is cut off inside its reps is listed', async () => {
    const text = `${createStrongFile({})}\n2026-03-02 17:05:10,"Legs",1h,Squat (Barbell),2,225,1`;

    expect((await parseText(text)).skipReasons).toEqual(['malformed']);
  });

  test.each(['"6 inch box', '"box 6""', '"the "low" box"'])(
    'the unbalanced note %s hides no later row',
    async (setNote) => {
      const { setTexts } = await parseRows({ setNote }, { weight: 235 }, { weight: 245 });

      expect(setTexts).toEqual(['Squat 5 × 225 lb', 'Squat 5 × 235 lb', 'Squat 5 × 245 lb']);
    },
  );

  test('two stray quotes that balance each other hide no row between them', async () => {
    const rows = ['"low box', '', 'box 6"'].map((note) => `2026-03-02,Squat,Legs,100,5,${note}`);
    const text = ['Date,Exercise,Category,Weight (kgs),Reps,Comment', ...rows].join('\n');

    expect((await parseText(text)).sets).toHaveLength(3);
  });

  test.each(['slow, strict', '"felt "good", no pain"'])(
    'the note %s, whose comma splits it, leaves the set readable',
    async (setNote) => {
      expect((await parseRows({ setNote })).setTexts).toEqual(['Squat 5 × 225 lb']);
    },
  );

  test('sets beyond the limit of a workout are listed', async () => {
    const { sets, skipReasons } = await parseRows(...Array(MAX_SETS_PER_WORKOUT + 1).fill({}));

    expect([sets.length, skipReasons]).toEqual([MAX_SETS_PER_WORKOUT, ['tooManySets']]);
  });
});

describe('workouts', () => {
  test.each([
    ['1h 5m', 65],
    ['51h 3m', null],
    ['', null],
  ])('the duration "%s" ends the workout after %s minutes', async (duration, minutes) => {
    const [{ startedAt, endedAt }] = (await parseRows({ duration })).workouts;

    expect(endedAt && (endedAt - startedAt) / 60_000).toBe(minutes);
  });

  test('the note is kept when its row is left out', async () => {
    const { workouts } = await parseRows({ name: 'Pull Up', note: '"Tired,\nbut fine"' }, {});

    expect(workouts[0].note).toBe('Tired,\nbut fine');
  });

  test('a long note is shortened to the limit', async () => {
    const { workouts } = await parseRows({ note: 'x'.repeat(MAX_NOTE_LENGTH + 1) });

    expect(workouts[0].note).toHaveLength(MAX_NOTE_LENGTH);
  });

  test('a start time that daylight saving skips on this device stays as written', async () => {
    setTimeZone('America/New_York');
    const dates = ['2026-03-08 02:30:00', '2026-03-08 03:30:00'];
    const { workouts } = await parseRows(...dates.map((date) => ({ date })));

    expect(workouts.map(({ localStartTime }) => `${localStartTime}:00`)).toEqual(dates);
  });

  test('a workout with no tracked set is not created', async () => {
    expect((await parseRows({ name: 'Leg Press' })).workouts).toEqual([]);
  });
});

describe('ids', () => {
  const listIds = ({ sets }) => sets.map((set) => set.id);

  test('every id is a version 5 UUID', async () => {
    const { workouts, sets, newExercises } = await parseRows({ name: 'Seesaw (Barbell)' });
    const ids = [...workouts, ...sets, ...newExercises].map(({ id }) => id);

    expect(ids.map((id) => isUuid(id) && getUuidVersion(id))).toEqual([5, 5, 5]);
  });

  test('the id of a known row never changes', async () => {
    expect(listIds(await parseRows({}))).toEqual(['39447ab3-1b8f-5760-a3e2-28878efe0000']);
  });

  test('ids do not depend on the unit, even when it puts a row out of range', async () => {
    const text = createStrongFile({ weight: 800 }, { weight: 100 });
    const [poundIds, kilogramIds] = [
      listIds(await parseText(text, { unit: 'lb' })),
      listIds(await parseText(text, { unit: 'kg' })),
    ];

    expect(kilogramIds).toEqual([poundIds[1]]);
  });

  test('ids do not depend on the time zone', async () => {
    setTimeZone('Asia/Tokyo');
    const tokyoIds = listIds(await parseRows({}));
    setTimeZone('America/New_York');

    expect(listIds(await parseRows({}))).toEqual(tokyoIds);
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', '', 'notWorkoutFile'],
    ['another table', 'name,email\nA,a@example.com', 'notWorkoutFile'],
    ['a workbook', 'PK\u0003\u0004\u0014\0\u0006\0', 'notWorkoutFile'],
    ['UTF-16 text', '\ufffd\ufffdD\0a\0t\0e\0,\0', 'unsupportedEncoding'],
    ['a file over the size limit', 'x'.repeat(MAX_FILE_SIZE_BYTES + 1), 'fileTooLarge'],
  ])('%s is refused', async (_, text, code) => {
    await expect(parseText(text)).rejects.toMatchObject({ code });
  });

  test('a missing column is named', async () => {
    await expect(parseText('Date,Exercise Name,Set Order,Weight\n')).rejects.toMatchObject({
      code: 'missingColumns',
      details: { app: 'Strong', fields: ['reps'] },
    });
  });
});
