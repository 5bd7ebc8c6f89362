import { useLegalDocuments } from '../premium/useLegalDocuments';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function AboutSettingsSection() {
  const openLegalDocument = useLegalDocuments();

  return (
    <ListGroup label="About">
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy Policy"
        onPress={() => openLegalDocument('privacy')}
      />
      <ListRow
        icon="document-text-outline"
        title="Terms of Use"
        onPress={() => openLegalDocument('terms')}
      />
    </ListGroup>
  );
}
