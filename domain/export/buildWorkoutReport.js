import { formatDay, formatDuration } from '../../utils/formatDate';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { formatTotal, formatWeight } from '../training/formatTraining';
import { estimateOneRepMax } from '../training/personalRecords';
import { getVolumeInPounds } from '../training/summarizeWorkout';
import { getWorkoutDuration } from '../training/workoutStatus';
import { markup } from './markup';
import { renderNote, renderPage } from './reportParts';

const RECORD_PILL = markup`<span class="pill">PR</span>`;

// Exercises sit two abreast, but such a block cannot break across pages, so a long one stands alone.
const MAX_HALF_WIDTH_SET_COUNT = 20;

function renderSetRows({ sets, record }, unit) {
  let workingSetCount = 0;
  return sets.map((set) => {
    if (!set.isWarmup) workingSetCount += 1;
    const label = set.isWarmup ? markup`<span class="warmup">Warm-up</span>` : workingSetCount;
    const e1rmLb = set.isWarmup ? null : estimateOneRepMax(set);
    return markup`<tr>
<td>${label}${record?.set.id === set.id && RECORD_PILL}</td>
<td class="number strong">${set.reps}</td>
<td class="number strong">${formatWeight(set, unit)}</td>
<td class="number muted">${e1rmLb === null ? '–' : formatTotal(e1rmLb, unit)}</td>
<td class="number muted">${formatTotal(getVolumeInPounds([set]), unit)}</td>
</tr>`;
  });
}

function renderExercise(exerciseLog, { getExercise, unit }) {
  const { exerciseId, sets, volumeLb } = exerciseLog;
  return markup`<section class="exercise ${sets.length <= MAX_HALF_WIDTH_SET_COUNT && 'half'}">
<div class="spread">
<h3>${getExercise(exerciseId).name}</h3>
<span class="muted">${formatCount(sets.length, 'set')} · ${formatTotal(volumeLb, unit)}</span>
</div>
<table>
<thead><tr><th>Set</th><th class="number">Reps</th><th class="number">Weight</th>
<th class="number">Est. 1RM</th><th class="number">Volume</th></tr></thead>
${renderSetRows(exerciseLog, unit)}
</table>
</section>`;
}

/** Returns the HTML of one workout, with a row for each set. */
export function buildWorkoutReport(workoutLog, context) {
  const { workout, day, sets, exerciseLogs, volumeLb, recordCount } = workoutLog;
  const durationMs = getWorkoutDuration(workoutLog);
  const note = renderNote(workout);
  const exercises = exerciseLogs.map((exerciseLog) => renderExercise(exerciseLog, context));
  return renderPage({
    overline: formatDay(day, 'EEEE, MMMM d, yyyy'),
    title: context.getTitle(workoutLog),
    today: context.today,
    stats: [
      durationMs !== null && { label: 'Duration', value: formatDuration(durationMs) },
      { label: 'Volume', value: formatTotal(volumeLb, context.unit) },
      { label: 'Sets', value: formatNumber(sets.length) },
      { label: 'Personal records', value: formatNumber(recordCount) },
    ].filter(Boolean),
    body: markup`${note && markup`<h2>Note</h2>${note}`}<div class="exercises">${exercises}</div>`,
  });
}
