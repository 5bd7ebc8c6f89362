export const NUMBER_WORDS = {
  zero: 0,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fourty: 40,
  fifty: 50,
  sixty: 60,
  seventy: 70,
  eighty: 80,
  ninety: 90,
  dozen: 12,
  'a buck': 1,
};

/** A pair of dumbbells, as in "the forties" and "the twenty-fives". */
export const PLURAL_NUMBER_WORDS = {
  twos: 2,
  threes: 3,
  fours: 4,
  fives: 5,
  sixes: 6,
  sevens: 7,
  eights: 8,
  nines: 9,
  tens: 10,
  twelves: 12,
  fourteens: 14,
  fifteens: 15,
  sixteens: 16,
  eighteens: 18,
  twenties: 20,
  thirties: 30,
  forties: 40,
  fifties: 50,
  sixties: 60,
  seventies: 70,
  eighties: 80,
  nineties: 90,
  hundreds: 100,
};

export const MULTIPLIER_WORDS = { hundred: 100, hundo: 100, thousand: 1000 };

export const FRACTION_WORDS = {
  'and a half': 0.5,
  'and half': 0.5,
  'and one half': 0.5,
  'and a halfs': 0.5,
  'and a halves': 0.5,
  'and a quarter': 0.25,
  'and three quarters': 0.75,
};

/** Words that state both a number and its role. */
export const REP_COUNT_WORDS = {
  single: 1,
  double: 2,
  doubled: 2,
  triple: 3,
  tripled: 3,
  'a rep': 1,
  'single rep': 1,
};
export const PLURAL_REP_COUNT_WORDS = { singles: 1, doubles: 2, triples: 3 };
export const APPROXIMATE_SET_COUNT_WORDS = { 'couple sets': 2, 'couple of sets': 2 };
export const REPETITION_WORDS = { once: 1, twice: 2, thrice: 3 };
