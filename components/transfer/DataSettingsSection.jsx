import { useNavigation } from '@react-navigation/native';

import { useAppState } from '../../context/StoreContext';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { useExport } from './useExport';

export function DataSettingsSection() {
  const navigation = useNavigation();
  const isPremium = useAppState(selectIsPremium);
  const openExport = useExport();

  return (
    <ListGroup label="Your data">
      <ListRow
        icon="download-outline"
        title="Import"
        subtitle="From Strong, Hevy or FitNotes"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="share-outline"
        title="Export"
        subtitle="All workouts, as CSV or PDF"
        aria-label="Export"
        trailing={isPremium ? null : <Pill label="Premium" icon="lock-closed" />}
        onPress={() => openExport()}
      />
    </ListGroup>
  );
}
