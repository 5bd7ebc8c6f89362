import { View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeContext';
import { formatEntryNumbers } from '../../../domain/dialogue/previewText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { WarningLines } from '../WarningLines';
import { EntryActions } from './EntryActions';

/** One of several entries in a preview. */
export function EntryRow({ item, onEdit }) {
  const styles = useStyles(createStyles);
  const { entry, name, title, warningTexts, isRecord } = item;

  return (
    <View style={styles.entry}>
      <Card
        variant="inset"
        isPadded={false}
        aria-label={[title, ...warningTexts].join('. ')}
        accessibilityHint="Edits the set"
        onPress={onEdit}
        style={[styles.card, warningTexts.length > 0 && styles.flagged]}
      >
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="caption" color="muted">
              {name}
            </Text>
            <Text variant="heading" isTabular>
              {formatEntryNumbers(entry)}
            </Text>
          </View>
          {entry.isWarmup && <Pill label="Warm-up" tone="warning" />}
          {isRecord && <Pill icon="trophy" label="PR" />}
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <WarningLines texts={warningTexts} isCentered={false} />
      </Card>
      <EntryActions item={item} />
    </View>
  );
}

function createStyles({ colors }) {
  return {
    entry: { gap: SPACING.sm },
    card: {
      gap: SPACING.xs,
      paddingVertical: 10,
      paddingHorizontal: 14,
      borderWidth: 1.5,
      borderColor: colors.inset,
    },
    flagged: { borderColor: colors.warning },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    texts: { flex: 1 },
  };
}
