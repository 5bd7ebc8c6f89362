import { StyleSheet } from 'react-native';

import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { useAppState } from '../../context/StoreContext';
import { selectFirstVisibleDay } from '../../store/premium/premiumSelectors';
import { selectLastImport } from '../../store/transfer/transferSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ImportStats } from './ImportStats';
import { useUndoImport } from './useUndoImport';

const TITLE = 'Your history is here';

export function ImportResult({ flow: { preview }, onDone }) {
  const lastImport = useAppState(selectLastImport);
  const firstVisibleDay = useAppState(selectFirstVisibleDay);
  const confirmUndo = useUndoImport(lastImport);
  const { app, skippedSetCount, firstDay } = preview;
  const skippedText =
    skippedSetCount > 0 ? ` ${formatCount(skippedSetCount, 'set')} left out.` : '';
  useAnnouncement(TITLE);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Done" onPress={onDone} />
          {lastImport && <Button label="Undo import" variant="dangerText" onPress={confirmUndo} />}
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={TITLE}
        message={`Imported from ${app}, and counted toward your records.${skippedText}`}
        style={styles.message}
      />
      <ImportStats preview={preview} />
      {firstVisibleDay !== null && firstDay < firstVisibleDay && (
        <Notice
          icon="lock-closed"
          message={`Everything is saved. On the free plan, History lists the last ${FREE_HISTORY_DAY_COUNT} days; Premium shows it all.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  message: { flexGrow: 0 },
});
