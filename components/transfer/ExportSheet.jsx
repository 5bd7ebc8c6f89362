import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useActions, useAppState } from '../../context/StoreContext';
import { formatFullDay } from '../../utils/formatDayRange';
import { selectExportSummary } from '../../store/transfer/transferSelectors';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const FORMATS = [
  {
    format: 'csv',
    title: 'CSV',
    icon: 'grid-outline',
    subtitle: 'For spreadsheets',
  },
  {
    format: 'pdf',
    title: 'PDF',
    icon: 'document-text-outline',
    subtitle: 'A report to print or send',
  },
];

const EMPTY_LOG_FORMATS = [{ ...FORMATS[0], subtitle: 'Only the columns, to fill in and import' }];

// Writing or printing the file reports no progress, so the bar keeps room for it.
const BUILD_SHARE = 0.8;

function describeScope({ workoutCount, setCount, firstDay }, workoutId) {
  if (setCount === 0) return null;
  const scope = workoutId ? formatFullDay(firstDay) : formatCount(workoutCount, 'workout');
  return `${scope} · ${formatCount(setCount, 'set')}`;
}

/** Exports the workout `workoutId`, or all workouts. Closing the sheet cancels the export. */
export function ExportSheet({ workoutId, onClose }) {
  const { createExportFile } = useActions();
  const summary = useAppState(selectExportSummary, workoutId);
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);
  const [task, setTask] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isClosedRef = useRef(false);
  const isEmpty = isHistoryLoaded && summary.setCount === 0;
  useAnnouncement(task?.label);

  function cancelExport() {
    isClosedRef.current = true;
  }

  function cancelAndClose() {
    cancelExport();
    onClose();
  }

  useEffect(() => cancelExport, []);

  async function runExport({ format, title }) {
    const onProgress = (fraction) =>
      setTask({ label: `Creating your ${title}…`, progress: fraction * BUILD_SHARE });
    isClosedRef.current = false;
    setHasFailed(false);
    onProgress(0);
    try {
      const file = await createExportFile({ format, workoutId, onProgress });
      if (isClosedRef.current) return;
      await file.share();
      onClose();
    } catch {
      setHasFailed(true);
      setTask(null);
    }
  }

  return (
    <Sheet
      title={workoutId ? 'Export workout' : 'Export'}
      subtitle={isHistoryLoaded ? describeScope(summary, workoutId) : 'Loading your history…'}
      onDismiss={cancelExport}
    >
      {isEmpty && (
        <EmptyState
          icon="share-outline"
          title="Nothing to export yet"
          message="Log a set, and it’s ready to go as a CSV or a PDF."
        />
      )}
      {hasFailed && (
        <Notice
          tone="danger"
          title="Couldn’t export"
          message="Your workouts are safe. Free up some space on your phone and try again."
        />
      )}
      {task ? (
        <Card variant="inset" style={styles.progress}>
          <Text variant="label">{task.label}</Text>
          <ProgressBar label="Export progress" progress={task.progress} />
          <Button label="Cancel" variant="text" onPress={cancelAndClose} />
        </Card>
      ) : (
        <ListGroup variant="inset">
          {(isEmpty ? EMPTY_LOG_FORMATS : FORMATS).map(({ format, ...row }) => (
            <ListRow
              key={format}
              {...row}
              aria-label={row.title}
              accessibilityHint={row.subtitle}
              onPress={() => runExport({ format, title: row.title })}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

// The height of the two rows that the card replaces, so that the sheet keeps its size.
const styles = StyleSheet.create({
  progress: {
    minHeight: 125,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
