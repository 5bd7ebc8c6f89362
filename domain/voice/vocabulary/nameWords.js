import { splitList } from './splitList';

// Except in EVERYDAY_NAMES and the two sets after it, words are canonical: see domain/exercise/normalizeName.js.

/** A name that contains one of these is an exercise, whether or not the catalog has it. */
export const MOVEMENT_WORDS = new Set(
  splitList(`press, curl, row, raise, fly, squat, deadlift, lunge, extension, shrug, thrust, swing, carry,
    bench, kickback, pullover, snatch, twist, rotation, bridge, jump, slam, throw`),
);

/** Describes how a lift was done. It is ignored unless an exercise has it in its name. */
export const STYLE_PHRASES =
  splitList(`standing, seated, sitting, flat, low bar, high bar, pause, tempo, strict,
  wide grip, wide stance, narrow stance, neutral grip, overhand, double overhand, mixed grip, hook grip, alternating,
  alternate, conventional, regular, normal, standard, traditional, competition, comp, raw, beltless, belted,
  touch and go, atg, deep, one arm, single arm, two arm, weighted, walking, stationary, static, chest, back, leg, free weight`);

/** Bars that count as a barbell when the catalog has no exercise of their own. */
export const BARBELL_PHRASES = splitList('ez bar, ez, straight bar, olympic bar');

/** Beside a complete name these are remarks ("my shoulder hurts"), not part of the name. */
export const BODY_PARTS = new Set(
  splitList(`chest, back, leg, arm, shoulder, bicep, tricep, quad, hamstring, glute, calf, hip, knee, elbow, wrist,
    neck, lat, trap, delt, pec, ab, core, forearm, grip, lower, upper, body`),
);

/** Exercise names that are also everyday words, as in "that was clean" and "I'm dead". */
export const EVERYDAY_NAMES = new Set(
  splitList(`clean, dead, bicep, biceps, calf, calves, get up, fly, jerk, ran, run, running, walk, walked, spin,
    cycle`),
);

/** The everyday names that are a remark even on their own, as in "225 for 5, clean". */
export const ADJECTIVE_NAMES = new Set(splitList('clean, dead'));

/** Besides "on", "of" and "for", these introduce a name. */
export const NAME_PREFIXES = new Set(splitList('in, doing, did'));

/** Words of variations that the catalog lacks, and that must not be mistaken for another word. */
export const VARIATION_WORDS =
  splitList(`hack, sissy, cossack, curtsy, jefferson, bayesian, kelso, gorilla, donkey,
  banded, elevated, kneeling, lying, prone, supine, supported, supinated, pronated, inverted, farmer, suitcase,
  waiter, cuban, tate, svend, squeeze, board, single leg, one leg, wide, narrow`);
