import { ASSISTANT_NAMES } from './remarkWords';
import { combineLists, splitList } from './splitList';

const ORDINALS = `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth,
  1st, 2nd, 3rd, 4th, 5th, 6th, 7th, 8th, 9th, 10th`;

/** The phrases that structure a transcript, by token type. The longest phrase wins. */
export const GRAMMAR_PHRASES = {
  // Labels fix the role of the number beside them.
  reps: splitList('reps, rep, repetitions, repetition, rm, rep max, repeats, rep count'),
  sets: splitList('sets, rounds, series, set count'),
  set: splitList('set, round, set number'),
  lb: splitList('lb, lbs, pound, pounds, pounder, pounders, l b, l b s'),
  kg: splitList(
    `kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes, k g, kilo grams, key los, key lows`,
  ),
  weight: splitList('weight, weights, load, weighing'),
  times: splitList('times, time'),
  perSide: [
    ...combineLists('each, per, a, on each, on either, for each', 'side'),
    ...splitList('aside, both sides'),
  ],
  perHand: combineLists('each, per, in each, on each', 'hand, dumbbell'),
  perLeg: combineLists('each, per, on each, for each', 'leg'),

  // Links join two numbers of one set.
  at: splitList('at, with, w, using, used, holding'),
  for: splitList('for'),
  by: splitList('x, by, multiplied by'),
  of: splitList('of'),
  on: splitList('on'),
  to: splitList('to'),
  or: splitList('or'),
  point: splitList('point, dot'),

  // Boundaries separate sets, or the fields of one set.
  comma: [',', ...splitList('and, but, except, though, although')],
  then: [
    ...splitList(`then, next, now, after that, afterwards, followed by, also, finally, lastly, superset,
      supersetted, superset with, supersetted with, into, next up, next exercise, moving on, moved on, drop set,
      dropset, today, this time, finished with, finishing with`),
    ...combineLists(
      'up, down, drop, dropped, dropping, drop it, dropped it, bump, bumped, bump it, bumped it, jumped, increased, increase, off',
      'to',
    ),
  ],
  setMarker: [
    ...combineLists(`${ORDINALS}, next, last, final`, 'set, one, round'),
    ...combineLists('top, working, work, back off, backoff', 'set'),
    ...splitList(ORDINALS).filter((ordinal) => ordinal !== 'second'),
    ...splitList('the second, last'),
  ],

  // A number beside one of these is not part of a set.
  otherUnit:
    splitList(`second, seconds, sec, secs, s, minute, minutes, min, mins, hour, hours, day, days, week,
    weeks, month, months, year, years, degree, degrees, inch, inches, cm, count, dollars, liters, litres, ounces, oz,
    bucks, grams, calories, cals, bpm, more minutes, more seconds`),
  distance:
    splitList(`mile, miles, km, kilometer, kilometers, kilometre, kilometres, meter, meters, metre, metres,
    m, yards, laps, steps, mph, floors`),
  percent: splitList('percent, per cent'),
  effort: splitList(`rpe, r p e, rp, rir, r i r, effort, difficulty, intensity, reps in reserve`),
  estimate: splitList(`felt like, feels like, felt about,
    could have done, couldve done, could do, could have got, could have gotten, couldve got, could have hit,
    room for`),
  rest: splitList('rest, rested, resting, break, timer'),
  remaining: [
    ...splitList('left, to go, remaining, to spare, shy, short'),
    ...combineLists('in, left in', 'reserve, the tank, me'),
  ],
  not: splitList('not, instead of, rather than, supposed to be'),
  comparison: splitList('from, up from, down from, out of'),
  target: [
    ...combineLists('going, aimed, aiming, shooting, hoping, tried, trying', 'for'),
    ...combineLists('supposed to, meant to, wanted to, planned to', 'do, get, hit'),
    ...splitList('wanted, planned, target was, goal was, plan was'),
  ],

  // Follow-ups refer to the previous set.
  repeat: [
    ...splitList(`again, same, same again, same thing, repeat, repeated, ditto, another, another one, one more,
      1 more, once more, duplicate, copy, same exercise again, of that, of those, of the same`),
    ...combineLists('same, another, one more, 1 more', 'set, round, time'),
    ...combineLists(
      'repeat, repeat the, repeat my, copy, copy the, duplicate, duplicate the',
      'last, last set, previous set, last one',
    ),
  ],
  sameWeight: splitList(
    'same weight, same weights, same load, same dumbbells, that weight, weight the same, weight same, previous weight, last weight',
  ),
  sameReps: [
    ...splitList('same reps, same rep count, same number of reps, same weight and reps'),
    ...combineLists(
      'same as, same as the, same as my',
      'before, last, last time, last week, last set, last one, previous, previous set',
    ),
  ],
  oneMoreRep: splitList('one more rep, 1 more rep, an extra rep, another rep'),
  more: splitList('more, extra, heavier, additional'),
  less: splitList('less, fewer, lighter'),
  add: splitList('add, added, adding'),
  increase: splitList(
    'plus, up, up by, increase, increased, increase by, increased by, raised, raise the weight, raise weight, bump, bumped, bump it, bumped it',
  ),
  decrease:
    splitList(`minus, down, down by, drop, dropped, drop by, decrease, decrease by, decreased, reduce, reduce by, reduced, lowered, lower the weight, lower weight,
    take off, took off, subtract, strip`),

  // Corrections replace what was said before.
  correction: [
    ...splitList(`no, nope, sorry, wait, actually, oops, whoops, correction, i mean, i meant, meant, my bad, rather,
      i said, wrong, change, edit, update, fix, correct, should be, should have been, shouldve been, hold on, hang on`),
    ...combineLists('make, change, correct, switch', 'that, it, this, the last set, the last one'),
  ],
  restart: [
    ...combineLists('scratch, strike, forget, cancel, ignore, delete, undo', 'that, it'),
    ...splitList('never mind, nevermind, start over'),
  ],
  restatement: splitList('it was, that was, those were, they were'),
  lastSetWas: splitList('last set was, last one was'),

  warmup: splitList('warm up, warmup, warm ups, warmups, warmed up, warming up'),
  bar: splitList('bar, empty bar, empty barbell, just the barbell, bar only'),
  plates: splitList('plate, plates, wheels'),
  bodyweight: splitList(
    'bodyweight, body weight, bw, no weight, no weights, unweighted, without weight',
  ),

  // The rest of the clause is a question, a plan, or about another day or person.
  offTopic: [
    ...splitList(`how, what, whats, why, who, when is, should i, can i, could i, would i, he, she, they, hes, shes,
      want to, wanna, wish, hope, hoping, goal, plan to, planning, will, ill, i weigh, need to, have to, supposed to,
      used to, remind me, tomorrow, someday, target, usually, normally, i can do,
      compared to, than, my friend, my buddy, this guy, that guy`),
    ...combineLists('are, do, did, can, could, have, will, would', 'you'),
    ...splitList('is that, is it, is this, was that'),
    ...combineLists('last, next', 'time, week, session, month, year, workout'),
  ],
  // The rest of the transcript asks for something other than logging a set.
  request: [
    ...splitList(
      'calculate, convert, estimate, suggest, recommend, generate, schedule, show me, give me a',
    ),
    ...combineLists('delete, remove, erase', 'the, my'),
    ...combineLists(
      'create a, build a, make a, build me a, make me a',
      'plan, program, routine, template',
    ),
  ],
  negation: splitList('dont, didnt, did not, do not, cant, cannot, couldnt, could not, never, if'),
  // The numbers may not describe a set that was completed in this workout.
  doubt: [
    ...combineLists(
      'create, build, make, plan, design, build me, make me',
      'a workout, a new workout, workout',
    ),
    ...splitList(`yesterday, last night, gonna, going to, about to, ill do, will do, failed, fail, missed, miss, tried, try, trying,
    attempt, attempted, total weight, half the weight, double the weight, doubled the weight, combined, partial, partials, few sets, several sets, ago,
    max is, pr is, pb is, best is, record is, on monday, on tuesday, on wednesday, on thursday, on friday,
    on saturday, on sunday`),
  ],

  // Words that lifters put around a set. Unlike common words, they do not suggest conversation.
  filler: [
    ...splitList(`a, an, the, i, im, ive, me, my, we, it, its, that, thats, this, those, them, is, was, were, be,
      ah, oh, ok, okay, alright, all right, right, so, well, yeah, yes, yep,
      like, just, only, about, around, roughly, maybe, probably, i think, hey, hi, yo, please, thanks, thank you,
      do, did, doing, done, got, get, getting, hit, had, have, made, managed, went, go, lift, lifted, lifting,
      pulled, pushed, repped, finished, completed, complete, performed, knocked out, banged out, worked, log, logged,
      logging, record, track, save, put, put down, mark, mark down, write down, note, enter, lets, start, starting,
      started, each, all, both, every, per, total, in, as, across, straight, working, work, top, back off, backoff,
      heavy, light, easy, hard, solid, new, pr, pb, max, amrap, failure, exercise, still, kept, keep, keeping, stayed, stay, staying, going, moved, moving, exact, exactly, pair of, each arm,
      per arm, each set, per set, every set, in a row, on the bar, that one, this one, like that, same exercise,
      pm, p m, am, a m, oclock, o clock, number, instead, set up, what i did, could only, able to, ended up, barely, maxed out,
      register, input, insert, create, submit, store, jot down, note down, write, including the bar, including bar,
      bar included, squat rack, power rack`),
    ...ASSISTANT_NAMES,
    ...combineLists(
      'can you, could you, will you, would you, want to, wanna, need to, like to, going to, gonna',
      'log, add, record, track, save, put, please',
    ),
    ...combineLists(
      'chest, back, leg, legs, arm, arms, shoulder, push, pull, upper body, lower body',
      'day, workout, session',
    ),
    ...combineLists('good, tough, hard, easy, heavy, big', 'one, set'),
  ],
};

/** These can interrupt a number, as in "one thirty, uh, five", so they are removed first. */
export const HESITATIONS = new Set(splitList('um, umm, uh, uhh, uhm, er, erm, hmm, mm'));

/** These mean one dumbbell at a time. */
export const PER_ARM_PHRASES = new Set(splitList('each arm, per arm'));

/** These end a run of warm-up sets. */
export const WORKING_SET_WORDS = new Set(
  splitList('working, work, working set, work set, top set'),
);
