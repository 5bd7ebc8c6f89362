import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as synthesisModule from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createKeepAwake } from './createKeepAwake';
import { createSpeech } from './createSpeech';
import { createSpeechOutput } from './createSpeechOutput';

export function createVoiceServices() {
  return {
    speech: createSpeech({
      recognitionModule: ExpoSpeechRecognitionModule,
      platform: { os: Platform.OS, version: Platform.Version },
    }),
    speechOutput: createSpeechOutput(synthesisModule),
    keepAwake: createKeepAwake({ activateKeepAwakeAsync, deactivateKeepAwake }),
  };
}
