import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useActions, useAppState } from '../../../context/StoreContext';
import { formatEntryNumbers, formatValue } from '../../../domain/dialogue/previewText';
import { selectPreviewInstruction } from '../../../store/voice/handsFreeSelectors';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { ConfirmButton } from '../ConfirmButton';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { WarningLines } from '../WarningLines';
import { LargeSet } from './LargeSet';

function Instruction({ isWarning }) {
  return (
    <Text role="heading" variant="heading" color={isWarning ? 'warning' : 'text'} align="center">
      {useAppState(selectPreviewInstruction)}
    </Text>
  );
}

function LargeEntry({ item: { entry, name, flaggedFields, warningTexts, isRecord } }) {
  return (
    <>
      <LargeSet name={name} {...entry} flaggedFields={flaggedFields} />
      {(entry.setCount !== 1 || entry.isWarmup || isRecord) && (
        <View style={styles.pills}>
          {entry.setCount !== 1 && (
            <Text variant="title">{`${formatValue(entry.setCount)} sets`}</Text>
          )}
          {entry.isWarmup && <Pill label="Warm-up" tone="warning" />}
          {isRecord && <Pill icon="trophy" label="New record" />}
        </View>
      )}
      <WarningLines texts={warningTexts} variant="label" />
    </>
  );
}

function ListedEntry({ item: { entry, name, warningTexts } }) {
  return (
    <View style={styles.listedEntry}>
      <Text variant="headline" color="accent" align="center">
        {entry.isWarmup ? `${name} warm-up` : name}
      </Text>
      <Text variant="largeTitle" align="center" isTabular>
        {formatEntryNumbers(entry)}
      </Text>
      <WarningLines texts={warningTexts} variant="label" />
    </View>
  );
}

/** The preview in hands-free mode. Its buttons also work after it has expired. */
export function PendingSet({ preview }) {
  const { discardPreview, openPreviewSheet } = useActions();
  const { items, isExpired, canSave } = preview;

  return (
    <Card style={styles.card}>
      <Instruction isWarning={isExpired || !canSave} />
      {items.length === 1 ? (
        <LargeEntry item={items[0]} />
      ) : (
        items.map((item) => <ListedEntry key={item.entryIndex} item={item} />)
      )}
      <SaveErrorNotice />
      {canSave && <ConfirmButton />}
      <ButtonRow>
        <Button label="Edit" variant="secondary" isCompact onPress={openPreviewSheet} />
        <Button label="Discard" variant="secondary" isCompact onPress={discardPreview} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  listedEntry: { gap: SPACING.xxs, paddingBottom: SPACING.xs },
  pills: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
