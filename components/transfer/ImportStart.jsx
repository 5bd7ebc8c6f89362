import { useActions, useAppState } from '../../context/StoreContext';
import { selectLastImport } from '../../store/transfer/transferSelectors';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { LastImportGroup } from './LastImportGroup';

const SOURCES = [
  { app: 'Strong', icon: 'barbell-outline', steps: 'Profile › Settings › Export Strong Data' },
  { app: 'Hevy', icon: 'fitness-outline', steps: 'Profile › Settings › Export & Import Data' },
  { app: 'FitNotes', icon: 'clipboard-outline', steps: 'Settings › Spreadsheet Export' },
  { app: 'Repcall', icon: 'mic-outline', steps: 'History › Export › CSV' },
];

export function ImportStart({ onBack }) {
  const { pickImportFile } = useActions();
  const lastImport = useAppState(selectLastImport);

  return (
    <Screen
      header={<ScreenHeader compactTitle="Import" onBack={onBack} />}
      footer={<Button label="Choose a file" icon="document-outline" onPress={pickImportFile} />}
    >
      <ScreenHeader
        overline="Free for everyone"
        title="Bring your history"
        subtitle="Your barbell and dumbbell sets come with you and count toward your records. You’ll see a preview before anything is saved."
      />
      {lastImport && <LastImportGroup lastImport={lastImport} />}
      <ListGroup
        label="Export a CSV file from"
        footer="The file is read on your phone. Import a newer export any time: only what’s new is added."
      >
        {SOURCES.map(({ app, icon, steps }) => (
          <ListRow key={app} icon={icon} title={app} subtitle={steps} />
        ))}
      </ListGroup>
    </Screen>
  );
}
