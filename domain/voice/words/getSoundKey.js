/** Spellings that sound alike, longest first. Vowels and `h`, `w` and `y` have no sound here. */
const SOUNDS = new Map(
  Object.entries({
    ch: 'j',
    sh: 'j',
    ge: 'j',
    ph: 'f',
    ck: 'k',
    ce: 's',
    ci: 's',
    gh: '',
    b: 'p',
    c: 'k',
    d: 't',
    g: 'k',
    q: 'k',
    v: 'f',
    x: 'ks',
    z: 's',
    m: 'n',
    a: '',
    e: '',
    i: '',
    o: '',
    u: '',
    h: '',
    w: '',
    y: '',
  }),
);

/** Returns a key that is equal for words that sound alike, such as "squad" and "squats". */
export function getSoundKey(text) {
  let key = '';
  for (let index = 0; index < text.length;) {
    const pair = text.slice(index, index + 2);
    const spelling = SOUNDS.has(pair) ? pair : text[index];
    const sound = SOUNDS.get(spelling) ?? spelling;
    if (!key.endsWith(sound)) key += sound;
    index += spelling.length;
  }
  return key.endsWith('s') ? key.slice(0, -1) : key;
}
