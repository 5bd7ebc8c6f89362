import { useOverlay } from '../../context/OverlayContext';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { capitalize } from '../../utils/formatText';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { ExerciseChoiceSheet } from './ExerciseChoiceSheet';
import { ExpandableGroup } from './ExpandableGroup';
import { describeSkippedGroup } from './importMessages';

function describeSource({ status, name, exercise, needsReview }) {
  if (status !== 'new') return { title: name, subtitle: `Counts as ${exercise.name}` };
  const muscleGroup = capitalize(exercise.muscleGroup) + (needsReview ? ' (a guess)' : '');
  return { title: exercise.name, subtitle: `${muscleGroup} · ${capitalize(exercise.equipment)}` };
}

/** The preview's new, left-out and matched exercises. A row opens the choice for its name. */
export function ImportExerciseLists({ preview }) {
  const { newSources, matchedSources, skippedGroups, skippedSetCount } = preview;
  const { openSheet } = useOverlay();
  const openChoice = (source) => openSheet(ExerciseChoiceSheet, { source });

  function renderSource(source) {
    const state = source.needsReview
      ? { trailing: <Pill label="Pick muscle" tone="warning" /> }
      : { value: formatCount(source.setCount, 'set') };
    return (
      <ListRow
        key={source.key}
        {...describeSource(source)}
        {...state}
        onPress={() => openChoice(source)}
      />
    );
  }

  function renderSkippedGroup(group) {
    return (
      <ListRow
        key={group.key}
        title={group.exerciseName || 'No exercise name'}
        subtitle={describeSkippedGroup(group)}
        value={formatCount(group.setCount, 'set')}
        onPress={group.source ? () => openChoice(group.source) : undefined}
      />
    );
  }

  return (
    <>
      <ExpandableGroup
        label={`New exercises · ${formatNumber(newSources.length)}`}
        footer="Tap one to set its muscle group, or to count it as an exercise you already have."
        items={newSources}
        renderRow={renderSource}
      />
      <ExpandableGroup
        label={`Left out · ${formatCount(skippedSetCount, 'set')}`}
        footer="Repcall tracks barbell and dumbbell lifts. If one of these is such a lift, tap it to bring it in."
        items={skippedGroups}
        renderRow={renderSkippedGroup}
      />
      <ExpandableGroup
        label={`Matched exercises · ${formatNumber(matchedSources.length)}`}
        footer="Workout notes come along. Workout names, set notes, RPE and rest times don’t."
        items={matchedSources}
        renderRow={renderSource}
      />
    </>
  );
}
