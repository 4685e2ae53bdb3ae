/** In English, Spanish, Portuguese, French, Italian, German, Dutch and Swedish, as `foldText` returns them. */
const NAMES_BY_MONTH = [
  'january enero janeiro janvier gennaio januari',
  'february febrero fevereiro fevrier febbraio februari',
  'march marzo marco mars maart mrt',
  'april abril avril aprile',
  'may mayo maio maggio mei maj',
  'june junio junho juin giugno',
  'july julio julho juillet luglio',
  'august agosto aout augustus augusti',
  'september septiembre setembro septembre settembre',
  'october octubre outubro octobre ottobre oktober',
  'november noviembre novembro novembre',
  'december diciembre dezembro decembre dicembre dezember',
].map((names) => names.split(' '));

/** Returns the month from 1 to 12 whose name starts with `prefix`, or 0 if there is none. */
export function parseMonthName(prefix: string): number {
  return NAMES_BY_MONTH.findIndex((names) => names.some((name) => name.startsWith(prefix))) + 1;
}
