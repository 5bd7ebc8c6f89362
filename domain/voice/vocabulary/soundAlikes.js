import { splitList } from './splitList';

/** Words that recognisers write for a number. They count only where a number is expected. */
export const NUMBER_SOUND_ALIKES = new Map(
  Object.entries({
    won: 1,
    juan: 1,
    to: 2,
    too: 2,
    tu: 2,
    tree: 3,
    free: 3,
    for: 4,
    fore: 4,
    or: 4,
    fife: 5,
    hive: 5,
    sex: 6,
    sick: 6,
    sics: 6,
    ate: 8,
    at: 8,
    ait: 8,
    hate: 8,
    nein: 9,
    tin: 10,
    tan: 10,
  }),
);

/** Words that recognisers write for a label. They count only directly after a number. */
export const LABEL_SOUND_ALIKES = {
  reps: splitList(
    'wraps, wrap, raps, rap, rapes, wrecks, rex, rips, ribs, revs, refs, rats, preps, reds, ropes, steps, r',
  ),
  sets: splitList('sex, sits, seats, sats, sects, cents, says, sense'),
  lb: splitList('pounce, ponds, pond, pans, bounds'),
  kg: splitList('k, kay, ks, keys, key, killers, keylos, kgm, cagey'),
};

/** Words that recognisers write for a link. They count only between two numbers. */
export const LINK_SOUND_ALIKES = {
  for: splitList('fore, far, fur'),
  at: splitList('ate, hat, act, app'),
  by: splitList('buy, bye, bi, ex, axe'),
  of: splitList('off, up'),
};

/** Mishearings of exercise names that contain everyday words, so their sound is not compared. */
export const NAME_SOUND_ALIKES = {
  deadlift: splitList('dead left, dad lift, dead lived, deadliest, dead list, did lift'),
  'bench press': splitList('bench breast, bench pass, beach press, best press'),
  row: splitList('rose, roe, roes, roll, rolls, role, road, roads'),
  rdl: splitList('are dl, our dl, are deals, our deals, ardell'),
  ohp: splitList('oh hp, oh h p, o hp, oh p'),
  squat: splitList('scott, scotts, swat, swats, squash'),
  lunge: splitList('lunches, launches, lungs'),
  raise: splitList('rays, race, races, razors'),
  curl: splitList('girl, girls, carl, carls, coral, kernels'),
};
