/** The parser and the read-back are English, whatever the device's language is. */
export const SPEECH_LOCALE = 'en-US';
