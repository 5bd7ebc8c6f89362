import { splitList } from './splitList';

/**
 * Everyday words that are never part of an exercise name. Any other word beside a name may be a
 * variation that the catalog lacks, so the parser asks for the exercise.
 */
export const COMMON_WORDS = splitList(`
  able, above, absolute, after, afternoon, ago, ahead, almost, alone, along, already, always, amazing, any,
  anyone, anything, anyway, anyways, app, are, arent, ask, away, awesome, awful, baby, bad, basically, beast,
  beat, because, been, before, began, begin, being, below, belt, best, better, between, big, bit, boom, bottom,
  boy, breath, breathing, bring, bro, brother, brutal, buddy, burn, burning, busy, call, came, can, care, chalk,
  check, coach, coffee, come, comes, coming, control, cool, could, couple, course, crazy, damn, dang, date,
  decent, definitely, depth, died, different, difficult, dinner, does, doesnt, dude, due, during, dying,
  earlier, early, easier, eat, effortless, either, else, end, energy, enough, entry, even, evening, ever,
  everyone, everything, far, fast, faster, feel, feeling, feels, felt, few, find, fine, finish,
  finishing, food, form, fresh, friday, friend, fuck, fucking, full, fun, gas, gassed, gave, give, god, goes, gone, good, gosh, gotta, gotten, great, grind, grinder, grindy, guess, guy, guys, gym, half, happy,
  harder, has, havent, having, heaviest, heck, hell, hello, help, her, here, heres, him, his, hitting, holy,
  home, honestly, horrible, huge, huh, hurt, hurts, id, idea, insane, isnt, jeez, job,  killer, kind,
  kinda, knew, know, late, later, least, leave, let, level, life, listen, little, lockout, lol, long, look, looks,
  lost, lot, lots, love, lunch, main, make, making, man, many, mate, may, mean, meet, might, mind, mine, moment,
  monday, morning, most, move, much, music, must, myself, name, near, need, nice, night, nothing, off,
  often, old, ones, onto, ooh, oof, other, our, out, over, own, paid, pain, painful, part, partner,
  past, people, perfect, personal, phew, phone, place, play, pretty, previous, problem, program, proud, pump,
  quick, quite, ready, real, really, rough, routine, said, saturday, say, see, seems, session, shaky, shit,
  should, show, sick, since, sleep, sleeves, slept, slow, slower, smooth, some, someone, something, song, soon,
  sore, sort, speed, spot, spotter, sticking, stop, straps, strong, stronger, struggle, stuck, stuff, such,
  sucks, sunday, super, sure, sweet, switch, switching, take, takes, taking, talk, tank, technique, tell,
  terrible, their, there, theres, these, thing, things, think, thought, threw, through, throw, thursday, tight,
  till, tired, todays, together, told, tonight, too, took, tough, train, training, tuesday, ugh, ugly, under,
  until, us, use, usual, very, want, wasnt, watch, water, way, weak, wednesday, weird, whatever, when, where, whew,
  which, while, whole, without, wont, woo, workout, worse, worst, would, wow, wrapping, yet, you, your, youre, yup
`);

/** An unlisted word with one of these endings is a verb or an adverb, not an exercise name. */
export const COMMON_SUFFIXES = ['ed', 'ing', 'ly'];
