import { groupBy, sumBy } from '../../utils/collections';
import { forEachInChunks } from '../../utils/forEachInChunks';
import { formatDay, formatDuration } from '../../utils/formatDate';
import { formatDayRange, formatFullDay } from '../../utils/formatDayRange';
import { formatCompactNumber, formatCount, formatNumber } from '../../utils/formatNumber';
import { formatSet, formatTotal, getDisplayTotal } from '../training/formatTraining';
import { getDisplayWeight } from '../training/weight';
import { getWorkoutDuration } from '../training/workoutStatus';
import { markup } from './markup';
import { renderVolumeChart } from './renderVolumeChart';
import { renderNote, renderPage } from './reportParts';

const WORKOUTS_PER_CHUNK = 40;
const WARMUP_MARK = markup`<span class="warmup">W</span> `;

const getMonth = ({ day }) => day.slice(0, 7);
const getTotalVolume = (workoutLogs) => sumBy(workoutLogs, ({ volumeLb }) => volumeLb);

function renderRecords(workoutLogs, { getExercise, unit }) {
  const rows = Object.values(workoutLogs.at(-1).latestExerciseLogs)
    .filter(({ bests }) => bests.heaviest)
    .sort((first, second) => second.workoutCount - first.workoutCount)
    .map(
      ({ exerciseId, workoutCount, bests: { heaviest, bestE1rm } }) => markup`<tr>
<td class="strong">${getExercise(exerciseId).name}</td>
<td class="number strong">${formatSet(heaviest.set, unit)}</td>
<td class="number muted">${formatFullDay(heaviest.workout.localStartTime)}</td>
<td class="number">${bestE1rm ? formatTotal(bestE1rm.valueLb, unit) : '–'}</td>
<td class="number muted">${formatNumber(workoutCount)}</td>
</tr>`,
    );
  if (rows.length === 0) return null;
  return markup`<h2>Personal records</h2>
<table>
<thead><tr><th style="width: 36%">Exercise</th><th class="number">Heaviest set</th>
<th class="number">Date</th><th class="number">Est. 1RM</th><th class="number">Workouts</th></tr></thead>
${rows}
</table>`;
}

function renderExerciseRow({ exerciseId, sets, record, volumeLb }, { getExercise, unit }) {
  const setItems = sets.map((set) => {
    const text = `${set.reps} × ${formatNumber(getDisplayWeight(set, unit))}`;
    const content = record?.set.id === set.id ? markup`<b class="record">${text}</b>` : text;
    return markup`<span class="set">${set.isWarmup && WARMUP_MARK}${content}</span>`;
  });
  return markup`<tr><td class="name">${getExercise(exerciseId).name}</td><td>${setItems}</td>
<td class="number muted">${formatTotal(volumeLb, unit)}</td></tr>`;
}

function renderMonthHeading(workoutLogs, unit) {
  const volume = formatTotal(getTotalVolume(workoutLogs), unit);
  return markup`<div class="month spread"><b>${formatDay(workoutLogs[0].day, 'MMMM yyyy')}</b>
<span class="muted">${formatCount(workoutLogs.length, 'workout')} · ${volume}</span></div>`;
}

/** The month's heading is inside its first workout's section, so that no page ends with it. */
function renderWorkout(workoutLog, monthHeading, context) {
  const { workout, day, sets, exerciseLogs, volumeLb } = workoutLog;
  const durationMs = getWorkoutDuration(workoutLog);
  const facts = [
    durationMs !== null && formatDuration(durationMs),
    formatCount(sets.length, 'set'),
    formatTotal(volumeLb, context.unit),
  ];
  return markup`<section class="workout">${monthHeading}
<div class="spread">
<h3>${formatDay(day, 'EEE, MMM d')} <span class="muted">· ${context.getTitle(workoutLog)}</span></h3>
<span class="muted">${facts.filter(Boolean).join(' · ')}</span>
</div>
${renderNote(workout)}
<table>${exerciseLogs.map((exerciseLog) => renderExerciseRow(exerciseLog, context))}</table>
</section>`;
}

/** Resolves to the HTML of all `workoutLogs`: an overview, then every workout, newest first. */
export async function buildHistoryReport(workoutLogs, context) {
  const { unit, today, onProgress } = context;
  const logsByMonth = groupBy(workoutLogs, getMonth);
  const sections = [];

  function addWorkout(workoutLog) {
    const monthLogs = logsByMonth.get(getMonth(workoutLog));
    const monthHeading = workoutLog === monthLogs.at(-1) && renderMonthHeading(monthLogs, unit);
    sections.push(renderWorkout(workoutLog, monthHeading, context));
  }

  await forEachInChunks([...workoutLogs].reverse(), addWorkout, {
    chunkSize: WORKOUTS_PER_CHUNK,
    onProgress,
  });

  const volume = getDisplayTotal(getTotalVolume(workoutLogs), unit);
  return renderPage({
    overline: formatDayRange(workoutLogs[0].day, workoutLogs.at(-1).day),
    title: 'Training log',
    today,
    stats: [
      { label: 'Workouts', value: formatNumber(workoutLogs.length) },
      { label: 'Sets', value: formatNumber(sumBy(workoutLogs, ({ sets }) => sets.length)) },
      { label: 'Volume', value: `${formatCompactNumber(volume)} ${unit}` },
      { label: 'Records set', value: formatNumber(sumBy(workoutLogs, (log) => log.recordCount)) },
    ],
    body: markup`${renderVolumeChart(workoutLogs, unit)}
${renderRecords(workoutLogs, context)}
<p class="legend muted">Sets read reps × weight in ${unit}. ${WARMUP_MARK}marks a warm-up, and a highlighted set is a personal record. A dumbbell weight is that of one dumbbell.</p>
${sections}`,
  });
}
