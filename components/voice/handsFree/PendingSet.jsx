import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useActions } from '../../../context/StoreContext';
import { formatEntryNumbers } from '../../../domain/dialogue/previewText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { ConfirmButton } from '../ConfirmButton';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { WarningLines } from '../WarningLines';
import { LargeSet } from './LargeSet';

function getInstruction({ isExpired, canSave, isCorrection, question }) {
  if (isExpired) return 'Not saved';
  if (!canSave) return question;
  return isCorrection ? 'Say “yes” to change it' : 'Say “yes” to save';
}

function SingleEntry({ item: { entry, name, flaggedFields, warningTexts, isRecord } }) {
  return (
    <>
      <LargeSet name={name} {...entry} flaggedFields={flaggedFields} />
      {(entry.setCount !== 1 || entry.isWarmup || isRecord) && (
        <View style={styles.pills}>
          {entry.setCount !== 1 && <Text variant="title">{`${entry.setCount} sets`}</Text>}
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
    <View>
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
      <Text
        role="heading"
        variant="heading"
        color={isExpired || !canSave ? 'warning' : 'text'}
        align="center"
      >
        {getInstruction(preview)}
      </Text>
      {items.length === 1 ? (
        <SingleEntry item={items[0]} />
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
  pills: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
