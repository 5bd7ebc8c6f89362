const WORD_INTERVAL_MS = 30;

// How long a phrase waits for the microphone to open.
const QUEUE_TIMEOUT_MS = 10_000;

/** Plays phrases into the fake recogniser word by word, as interim results and then a final. */
export function createFakeSpeaker({ emit, clock, faults }) {
  let queue = [];
  let isListening = false;
  let timer = null;

  function emitResult(transcripts, isFinal) {
    const results = transcripts.map((transcript) => ({ transcript, confidence: 0, segments: [] }));
    emit('result', { results, isFinal });
  }

  function playWords(phrase, wordCount) {
    const words = phrase.transcript.split(' ');
    const isLastWord = wordCount === words.length;
    timer = isLastWord
      ? null
      : setTimeout(() => playWords(phrase, wordCount + 1), phrase.wordIntervalMs);
    emit('volumechange', { value: 4 + Math.min(6, words[wordCount - 1].length) });
    emitResult([words.slice(0, wordCount).join(' ')], false);
    if (!isLastWord) return;

    emit('volumechange', { value: 1 });
    if (!faults.has('noFinalResult')) emitResult([phrase.transcript, ...phrase.alternatives], true);
    // Silence ends a request with an error, not with an empty result.
    if (phrase.transcript === '') emit('error', { error: 'no-speech', message: 'No speech' });
  }

  // One phrase per request: the next one waits until the app listens again.
  function playNextPhrase() {
    queue = queue.filter(({ queuedAt }) => clock.now() - queuedAt <= QUEUE_TIMEOUT_MS);
    if (!isListening || timer !== null || queue.length === 0) return;
    timer = setTimeout(() => playWords(queue.shift(), 1), WORD_INTERVAL_MS);
  }

  return {
    /** Speaks `transcript` now, or when the microphone next opens. */
    say(transcript, { alternatives = [], wordIntervalMs = WORD_INTERVAL_MS } = {}) {
      queue.push({ transcript, alternatives, wordIntervalMs, queuedAt: clock.now() });
      playNextPhrase();
    },
    setListening(nextIsListening) {
      isListening = nextIsListening;
      clearTimeout(timer);
      timer = null;
      playNextPhrase();
    },
  };
}
