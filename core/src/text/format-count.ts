/** `toLocaleString` would construct a formatter at every call, which is slow on Hermes. */
const COUNT_FORMAT = new Intl.NumberFormat('en');

/** Formats a count with its English noun: "1 client", "1,200 clients". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
