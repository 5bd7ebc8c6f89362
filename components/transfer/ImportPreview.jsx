import { useActions } from '../../context/StoreContext';
import { formatDayRange } from '../../utils/formatDayRange';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ImportExerciseLists } from './ImportExerciseLists';
import { ImportStats } from './ImportStats';

const UNIT_OPTIONS = [
  { value: 'lb', label: 'File is in lb' },
  { value: 'kg', label: 'File is in kg' },
];

function describeExisting({ imported, logged }) {
  return [
    imported > 0 && `${formatCount(imported, 'workout')} already imported.`,
    logged > 0 && `${formatCount(logged, 'workout')} already logged in Repcall at the same time.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function getHeading({ app, setCount, firstDay, lastDay, existingCounts }, fileName) {
  const overline = `From ${app}`;
  if (setCount > 0) {
    return { overline, title: 'Ready to import', subtitle: formatDayRange(firstDay, lastDay) };
  }
  return Object.values(existingCounts).some((count) => count > 0)
    ? { overline, title: 'Nothing new', subtitle: `Your log is up to date with ${fileName}.` }
    : {
        overline,
        title: 'Nothing to import',
        subtitle: `No barbell or dumbbell sets were found in ${fileName}.`,
      };
}

export function ImportPreview({ flow: { preview, isPreviewStale, options, fileName }, onBack }) {
  const { pickImportFile, saveImport, updateImportOptions } = useActions();
  const { workoutCount, existingCounts, isUnitAssumed } = preview;
  const hasAdditions = workoutCount > 0;
  const heading = getHeading(preview, fileName);
  const existingText = describeExisting(existingCounts);
  useAnnouncement(heading.title);

  const action = hasAdditions
    ? { label: `Import ${formatCount(workoutCount, 'workout')}`, onPress: saveImport }
    : { label: 'Choose another file', variant: 'secondary', onPress: pickImportFile };

  return (
    <Screen
      header={<ScreenHeader compactTitle={heading.title} onBack={onBack} />}
      footer={<Button {...action} isLoading={isPreviewStale} />}
    >
      <ScreenHeader {...heading} />
      {hasAdditions && <ImportStats preview={preview} />}
      {hasAdditions && isUnitAssumed && (
        <SegmentedControl
          label="Unit of the file"
          options={UNIT_OPTIONS}
          value={options.unit}
          onChange={(unit) => updateImportOptions({ unit })}
        />
      )}
      {Boolean(existingText) && <Notice tone="success" message={existingText} />}
      {existingCounts.deleted > 0 && (
        <ListGroup>
          <SwitchRow
            title={`Bring back ${formatCount(existingCounts.deleted, 'workout')}`}
            subtitle="Imported before, then deleted"
            value={options.restoresDeletedWorkouts === true}
            onChange={(restoresDeletedWorkouts) => updateImportOptions({ restoresDeletedWorkouts })}
          />
        </ListGroup>
      )}
      <ImportExerciseLists preview={preview} />
    </Screen>
  );
}
