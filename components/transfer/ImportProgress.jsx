import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const STEPS = {
  reading: { icon: 'document-text-outline', title: 'Reading your file' },
  saving: { icon: 'download-outline', title: 'Importing your workouts' },
  undoing: { icon: 'arrow-undo-outline', title: 'Undoing the import' },
};

export function ImportProgress({ flow: { step, fileName, progress }, onBack }) {
  const { icon, title } = STEPS[step];
  useAnnouncement(title);

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <EmptyState icon={icon} title={title} message={fileName}>
        <View style={styles.progress}>
          <ProgressBar label={title} progress={progress} />
          <Text aria-hidden variant="caption" color="muted" align="center" isTabular>
            {Math.round(progress * 100)}%
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 240, gap: SPACING.sm } });
