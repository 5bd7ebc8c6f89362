import { useState, useSyncExternalStore } from 'react';

import { FAKE_PLATFORMS } from '../fakes/createFakeVoiceServices';
import { RECOGNITION_FAULTS } from '../fakes/speech/createFakeRecognitionModule';
import {
  PanelButton,
  PanelInput,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
} from './PanelParts';

const ERROR_CODES = ['no-speech', 'audio-capture', 'network', 'too-many-requests'];
const VISIBLE_READ_BACK_COUNT = 3;

function TranscriptRow({ transcript, onChange, onSpeak }) {
  return (
    <PanelRow>
      <PanelInput
        label="Transcript"
        value={transcript}
        onChangeText={onChange}
        onSubmitEditing={onSpeak}
        blurOnSubmit={false}
      />
      <PanelButton label="Speak" onPress={onSpeak} />
    </PanelRow>
  );
}

function ConditionSwitch({ label, onChange }) {
  const [isOn, setIsOn] = useState(false);
  function toggle(nextIsOn) {
    setIsOn(nextIsOn);
    onChange(nextIsOn);
  }
  return <PanelSwitch label={label} value={isOn} onValueChange={toggle} />;
}

function FaultControls({ controls }) {
  const [platformName, setPlatformName] = useState('ios');

  function selectPlatform(name) {
    setPlatformName(name);
    controls.setPlatform(name);
  }

  return (
    <>
      <PanelRow>
        {Object.keys(FAKE_PLATFORMS).map((name) => (
          <PanelButton
            key={name}
            label={name}
            isSelected={name === platformName}
            onPress={() => selectPlatform(name)}
          />
        ))}
      </PanelRow>
      <PanelRow>
        <ConditionSwitch label="Phone call" onChange={controls.setInCall} />
        <ConditionSwitch
          label="Model not downloaded"
          onChange={(isOn) => controls.setModelInstalled(!isOn)}
        />
        {RECOGNITION_FAULTS.map((fault) => (
          <ConditionSwitch
            key={fault}
            label={fault}
            onChange={(isOn) => controls.setFault(fault, isOn)}
          />
        ))}
      </PanelRow>
      <PanelRow>
        {ERROR_CODES.map((code) => (
          <PanelButton key={code} label={code} onPress={() => controls.emitError(code)} />
        ))}
      </PanelRow>
    </>
  );
}

/** Drives the fake recogniser. With `compact`, only the transcript shows, while the app uses voice. */
export function SpeechControls({ services, compact = false }) {
  const { controls } = services.speech;
  const [transcript, setTranscript] = useState('');
  const [showsFaults, setShowsFaults] = useState(false);
  const isListening = useSyncExternalStore(controls.subscribe, controls.isListening);
  const isHandsFreeOn = useSyncExternalStore(
    controls.subscribe,
    services.keepAwake.controls.isActive,
  );
  const spokenTexts = useSyncExternalStore(
    controls.subscribe,
    services.speechOutput.controls.getSpokenTexts,
  );

  function speak() {
    controls.say(transcript.trim());
    setTranscript('');
  }

  const transcriptRow = (
    <TranscriptRow transcript={transcript} onChange={setTranscript} onSpeak={speak} />
  );
  if (compact) return isListening || isHandsFreeOn ? transcriptRow : null;

  return (
    <PanelSection title={isListening ? 'Speech: microphone open' : 'Speech: microphone closed'}>
      {transcriptRow}
      {spokenTexts.slice(-VISIBLE_READ_BACK_COUNT).map((text, index) => (
        <PanelText key={index}>{`Read back: ${text}`}</PanelText>
      ))}
      <PanelRow>
        <ConditionSwitch
          label="Deny microphone"
          onChange={(isOn) => controls.setPermission(isOn ? 'denied' : 'granted')}
        />
        <ConditionSwitch
          label="No on-device recognition"
          onChange={(isOn) => controls.setOnDeviceSupported(!isOn)}
        />
        {!showsFaults && <PanelButton label="Faults…" onPress={() => setShowsFaults(true)} />}
      </PanelRow>
      {showsFaults && <FaultControls controls={controls} />}
    </PanelSection>
  );
}
