import { useNavigation } from '@react-navigation/native';

import { useActions, useAppState } from '../../context/StoreContext';
import { selectVoiceLogWorkoutId } from '../../store/history/voiceLogSelectors';
import { MenuSheet } from '../ui/MenuSheet';
import { showUndoToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

export function VoiceLogMenuSheet({ voiceLog, title, onClose }) {
  const navigation = useNavigation();
  const { deleteVoiceLog, updateVoiceLog } = useActions();
  const workoutId = useAppState(selectVoiceLogWorkoutId, voiceLog);
  const { status, transcript, parsed } = voiceLog;

  const [deleteWithUndo] = useAsyncAction(async () => {
    await deleteVoiceLog(voiceLog);
    showUndoToast('Entry deleted', () =>
      updateVoiceLog(voiceLog, { deleted: false, transcript, parsed }),
    );
  });

  const items = [
    workoutId && {
      icon: 'barbell-outline',
      label: 'Open workout',
      onPress: () => navigation.navigate('WorkoutDetail', { workoutId }),
    },
    {
      icon: 'trash-outline',
      label: 'Delete entry',
      subtitle: status === 'confirmed' ? 'Its sets stay in your workout.' : undefined,
      tone: 'danger',
      onPress: deleteWithUndo,
    },
  ];

  return <MenuSheet title={title} items={items.filter(Boolean)} onClose={onClose} />;
}
