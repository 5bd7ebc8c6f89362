import { splitList } from './splitList';

/**
 * Everyday words that are never part of an exercise name. Any other word beside a name may be a
 * variation that the catalog lacks, so the parser asks for the exercise.
 */
export const COMMON_WORDS = splitList(`
  able, above, absolute, accessory, accomplish, ache, achieve, achy, activity, afraid, after, afternoon,
  against, ahead, almost, alone, along, already, alrighty, always, amazing, amount, any, anybody, anyone,
  anything, anyway, anyways, apart, app, approx, approximately, april, are, arent, ask, august, average, aw,
  away, awesome, awful, aye, baby, bad, basically, beast, beat, became, because, become, been, before, began,
  begin, being, believe, below, belt, besides, best, bet, better, between, big, bit, blast, boom, bottom, boy,
  breath, breathing, breeze, bring, bro, brother, brought, bruh, brutal, bud, buddy, bumper, bunch, burn,
  burning, burnout, busy, cake, call, came, can, care, cause, chalk, challenge, check, cheers, choose,
  cluster, coach, coffee, come, comes, comfy, coming, control, cool, could, couple, course, coz, crazy, crisp,
  crush, current, cuz, dad, daily, damn, dang, data, date, december, decent, definitely, depth, despite,
  diary, died, different, difficult, dinner, discomfort, does, doesnt, drank, drink, dude, due, during, dying,
  earlier, early, ease, easier, eat, eccentric, effortless, eh, either, else, end, energy, enjoy, enough,
  entire, entry, even, evening, ever, everybody, everyone, everything, excellent, fair, fantastic, far, fast,
  faster, fatigue, february, feel, feeling, feels, felt, few, figure, find, fine, finish, finisher, finishing,
  fire, focus, follow, follows, food, forgot, form, found, fresh, friday, friend, fuck, fucking, full, fully,
  fun, garage, gas, gassed, gave, give, god, goes, gone, good, goodbye, goodness, gosh, gotcha, gotta, gotten,
  great, grind, grinder, grindy, guess, guessing, guy, guys, gym, haha, half, happy, harder, has, havent,
  having, hear, heard, heaviest, heavyish, heck, hell, hello, help, her, here, heres, him, his, history,
  hitting, holy, home, honestly, hooray, horrible, however, huge, huh, hurt, hurts, id, idea, important,
  incredible, info, information, insane, intense, isnt, january, jeez, job, journal, july, june, killer, kind,
  kinda, knew, know, late, later, lazy, least, leave, lemme, let, level, life, lifts, listen, little, lockout,
  logbook, logger, logs, lol, long, look, looks, lost, lot, lots, love, lunch, main, major, make, making, man,
  manage, many, mate, may, mean, medium, meet, meh, messy, might, mild, mind, mine, minor, moderate, mom,
  moment, monday, morning, most, motion, move, movement, much, music, must, myo, myself, nah, nail, name,
  near, need, nice, night, nobody, notes, nothing, november, october, off, often, okayish, okey, old, omg,
  ones, onto, oof, ooh, open, other, otherwise, ouch, our, out, outside, over, own, paid, pain, painful,
  parallel, part, partner, past, peasy, people, perfect, perform, perhaps, period, personal, phew, phone,
  piece, place, platform, play, pls, plz, pretty, previous, problem, program, progress, proper, proud, pump,
  pyramid, quick, quite, ramp, range, reach, read, ready, real, really, remember, report, result, results,
  rom, rough, routine, rusty, sad, said, saturday, say, see, seems, september, serious, session, shaky, sheet,
  shit, should, show, sick, since, sir, sleep, sleeves, slept, slight, sloppy, slow, slower, smash, smooth,
  snappy, some, somehow, someone, something, somewhat, song, soon, sore, sort, sounds, speak, speed, speedy,
  spent, spot, spotter, spreadsheet, stable, stats, steady, sticking, stop, straps, strong, stronger,
  struggle, stuck, stuff, success, successful, such, sucks, sunday, super, sure, sweat, sweaty, sweet, switch,
  switching, tad, take, takes, taking, talk, tank, team, technique, tell, terrible, thankyou, their, there,
  theres, these, thing, things, think, thought, threw, through, throw, thru, thursday, thx, tight, till, tiny,
  tired, todays, together, told, tonight, too, took, tough, tracker, train, trainer, training, tuesday, tweak,
  tweaky, twinge, ugh, ugly, unbroken, under, understand, unless, until, upload, us, use, usual, very, volume,
  want, wasnt, watch, water, way, weak, wednesday, weekend, weird, welcome, whatever, when, where, whew,
  which, while, whilst, whoa, whole, wife, within, without, woah, wont, woo, woohoo, workout, workouts, worse,
  worst, would, wow, wrapping, wraps, wrote, yay, yea, yet, yikes, you, your, youre, yup
`);

/** An unlisted word with one of these endings is a verb, an adverb or an adjective, not an exercise name. */
export const COMMON_SUFFIXES = ['ed', 'ing', 'ly', 'ish', 'ive', 'able', 'ful'];
