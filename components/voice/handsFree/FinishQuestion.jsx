import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { FinishButtons } from '../FinishButtons';
import { WarningLines } from '../WarningLines';

export function FinishQuestion({ hasUnsavedSet }) {
  return (
    <Card>
      <View style={styles.question}>
        <Text role="heading" variant="largeTitle" align="center">
          Finish workout?
        </Text>
        <Text variant="heading" weight="medium" color="muted" align="center">
          Say “yes” to finish
        </Text>
        {hasUnsavedSet && <WarningLines texts={['Your last set isn’t saved']} variant="headline" />}
      </View>
      <FinishButtons />
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
});
