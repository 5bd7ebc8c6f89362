import { useAppState } from '../../context/StoreContext';
import { selectVoiceField } from '../../store/voice/voiceSelectors';
import { Waveform } from '../ui/Waveform';

// An open microphone in a quiet room should not look like a closed one.
const MIN_OPEN_LEVEL = 0.4;

/** Follows the microphone's level, and lies flat unless `isActive`. */
export function LiveWaveform({ isActive, ...props }) {
  const level = useAppState(selectVoiceField, 'level');
  return (
    <Waveform
      level={isActive ? MIN_OPEN_LEVEL + (1 - MIN_OPEN_LEVEL) * level : 0}
      color={isActive ? 'accent' : 'muted'}
      {...props}
    />
  );
}
