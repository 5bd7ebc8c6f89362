// How month names and their abbreviations begin, January first and as `toLookupKey` returns them, in
// English, French, German, Spanish, Portuguese, Italian, Dutch, the Nordic languages, Finnish,
// Polish, Czech, Turkish, Indonesian and Russian.
const MONTH_PREFIXES = [
  'jan ene gen tammi sty led oca янв',
  'feb fev helmi lut uno sub фев',
  'mar mrz mrt maa bre мар',
  'apr avr abr huhti kwi dub nis апр',
  'may mai mag mei maj touko kve мая маи',
  'jun juin giu kesa cze cvn cerven cervna haz июн',
  'jul juil lug heina lip cvc cervenec cervence tem июл',
  'aug aou ago agu agt elo sie srp авг',
  'sep set syys wrz zar eyl сен',
  'oct okt out ott loka paz rij eki окт',
  'nov marras lis kas ноя',
  'dec dez dic des joulu gru pro ara дек',
];

const PREFIXES_LONGEST_FIRST = MONTH_PREFIXES.flatMap((prefixes, index) =>
  prefixes.split(' ').map((prefix) => ({ prefix, month: index + 1 })),
).sort((first, second) => second.prefix.length - first.prefix.length);

/** Returns the month (1 to 12) that the lookup key `word` names, or null. */
export function findMonth(word) {
  return PREFIXES_LONGEST_FIRST.find(({ prefix }) => word.startsWith(prefix))?.month ?? null;
}
