import { INITIAL_LISTENING_STATE, reduceListening } from '../../domain/listening/listeningMachine';

export const ENABLE_TAP = {
  type: 'enable',
  mode: 'tap',
  canUseOnDevice: true,
  canUseNetwork: true,
};
export const ENABLE_HANDS_FREE = { ...ENABLE_TAP, mode: 'handsFree', canUseNetwork: false };
export const STARTED = { type: 'started' };
export const ENDED = { type: 'ended' };
export const DISABLE = { type: 'disable' };
export const ANNOUNCE = { type: 'announce', announcement: { text: 'Rest is over.' } };

export const createResult = (text, isFinal = false) => ({
  type: 'result',
  transcripts: [text],
  isFinal,
});
export const createError = (code) => ({ type: 'error', code });

/** Runs the reducer with a manual clock. An utterance is complete when it ends in "5". */
export function createListeningMachine(...initialEvents) {
  const machine = {
    state: INITIAL_LISTENING_STATE,
    effects: [],
    timeoutMs: null,
    environment: {
      now: 0,
      isOnline: true,
      isAppActive: true,
      isUtteranceComplete: ({ transcripts }) => transcripts[0].endsWith(' 5'),
    },
    send(...events) {
      for (const event of events) {
        const { state, effects } = reduceListening(machine.state, event, machine.environment);
        const timerEffect = effects.find(({ type }) => type === 'setTimer');
        machine.state = state;
        machine.effects = effects.filter((effect) => effect !== timerEffect);
        if (timerEffect) machine.timeoutMs = timerEffect.timeoutMs;
      }
    },
    expireTimer() {
      machine.environment.now += machine.timeoutMs;
      machine.send({ type: 'timeout' });
    },
    setAppActive(isAppActive) {
      machine.environment.isAppActive = isAppActive;
      machine.send({ type: 'appStateChanged' });
    },
    getEffectTypes: () => machine.effects.map(({ type }) => type),
  };
  machine.send(...initialEvents);
  return machine;
}
