const SET_FIELDS = ['date', 'exercise', 'weight', 'reps'];
const STRONG_INDEXES = { date: 0, duration: 2, exercise: 3, setType: 4, weight: 5, reps: 6 };

/**
 * The export layouts. `columns` lists the header spellings of each field, as `toLookupKey` returns
 * them. A weight header may end with a unit ("Weight (kg)") or be only a unit ("kg").
 */
export const LAYOUTS = [
  {
    app: 'Strong',
    hasAnnotationRows: true,
    requiredFields: SET_FIELDS,
    columns: {
      date: ['date', 'datum'],
      duration: ['duration', 'duration sec', 'workout duration', 'dauer', 'duree'],
      exercise: ['exercise name', 'name der ubung', 'nom de lexercice'],
      setType: ['set order', 'reihenfolge festlegen', 'ordre de la serie', 'ordre des series'],
      weight: ['weight', 'gewicht', 'poids'],
      unit: ['weight unit'],
      reps: ['reps', 'wiederh', 'wiederholungen', 'repetitions'],
      setNote: ['notes', 'notizen'],
      note: ['workout notes', 'workout notizen', 'notes dentrainement', 'notes de lentrainement'],
    },
    // Strong translates its header and keeps the column order, so a header in any other language
    // is recognised by the cells of the first row below it.
    translatedHeader: {
      indexesByColumnCount: {
        10: STRONG_INDEXES,
        11: STRONG_INDEXES,
        12: { ...STRONG_INDEXES, setNote: 9, note: 10 },
      },
      patterns: {
        date: /^\d{4}-\d\d-\d\d \d\d?:\d\d/,
        duration: /^\d+\s*[^\d\s.,]/,
        exercise: /^\D/,
        setType: /^(\d+|\D)$/,
        weight: /^[\d.,]*$/,
        reps: /^[\d.,]*$/,
      },
    },
  },
  {
    app: 'Hevy',
    requiredFields: SET_FIELDS,
    columns: {
      date: ['start time'],
      endDate: ['end time'],
      exercise: ['exercise title'],
      setType: ['set type'],
      weight: ['weight'],
      reps: ['reps'],
      note: ['description'],
    },
  },
  {
    app: 'FitNotes',
    requiredFields: [...SET_FIELDS, 'category'],
    columns: {
      date: ['date'],
      exercise: ['exercise'],
      category: ['category'],
      weight: ['weight'],
      unit: ['weight unit'],
      reps: ['reps'],
      setNote: ['comment', 'notes'],
    },
  },
  {
    app: 'Repcall',
    // Names and weights are Repcall's own values: they are neither interpreted nor rounded.
    isVerbatim: true,
    requiredFields: [...SET_FIELDS, 'set', 'unit'],
    columns: {
      date: ['date'],
      exercise: ['exercise'],
      set: ['set'],
      weight: ['weight'],
      unit: ['unit'],
      reps: ['reps'],
    },
  },
];

export const WARMUP_SET_TYPES = ['w', 'warmup', 'warm up'];

export const UNITS_BY_NAME = new Map([
  ...['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', 'кг'].map((name) => [name, 'kg']),
  ...['lb', 'lbs', 'pound', 'pounds'].map((name) => [name, 'lb']),
]);
