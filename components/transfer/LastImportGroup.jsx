import { useAppState } from '../../context/StoreContext';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { toDay } from '../../utils/calendar';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { useUndoImport } from './useUndoImport';

export function LastImportGroup({ lastImport }) {
  const { app, fileName, importedAt, isComplete, workoutCount, setCount } = lastImport;
  const today = useAppState(selectToday);
  const confirmUndo = useUndoImport(lastImport);

  return (
    <>
      {!isComplete && (
        <Notice
          tone="warning"
          title="Your last import didn’t finish"
          message={`Choose ${fileName} again to add the rest. Nothing will be added twice.`}
        />
      )}
      <ListGroup label="Last import">
        <ListRow
          icon={isComplete ? 'checkmark' : 'pause'}
          tone={isComplete ? 'success' : 'warning'}
          title={app}
          subtitle={`${formatCount(workoutCount, 'workout')} · ${formatCount(setCount, 'set')}`}
          value={formatRelativeDay(toDay(importedAt), today)}
        />
        <ListRow
          icon="arrow-undo-outline"
          tone="danger"
          title="Undo import"
          hasChevron={false}
          onPress={confirmUndo}
        />
      </ListGroup>
    </>
  );
}
