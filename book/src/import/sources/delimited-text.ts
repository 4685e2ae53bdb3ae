import { UserError } from '@regulars/core/errors/user-error.ts';
import { orderBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';

/** These also occur inside values, so they win only if they split more rows than any other delimiter. */
const DASH_DELIMITERS = [' - ', ' – '];
const DELIMITERS = ['\t', ';', ',', '|', ...DASH_DELIMITERS];
const SAMPLE_LENGTH = 50_000;
/** Excel reads this first line as the delimiter and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=(.)"?\n/i;

/** papaparse's own guess expects rows of equal length, which title rows and footers break. */
function guessDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n' });
    const splitRows = data.filter((cells) => cells.length > 1);
    const cellCount = sumBy(splitRows, (cells) => cells.length);
    return { delimiter, rowCount: splitRows.length, isDash: DASH_DELIMITERS.includes(delimiter), cellCount };
  });
  return orderBy(candidates, ['rowCount', 'isDash', 'cellCount'], ['desc', 'asc', 'desc'])[0]?.delimiter ?? ',';
}

export function parseDelimitedText(fileText: string): string[][] {
  // papaparse's newline detection is quadratic on quoted text, so line endings are normalized first.
  const normalizedText = fileText.replace(/\r+\n|\r/g, '\n');
  const text = normalizedText.replace(DELIMITER_HINT_PATTERN, '');
  const delimiter = DELIMITER_HINT_PATTERN.exec(normalizedText)?.[1] ?? guessDelimiter(text);
  // papaparse recognizes an opening quote only directly after the delimiter.
  const unpaddedText = text.replace(/([,;|]) +(?="[^"])/g, (match, character) =>
    character === delimiter ? delimiter : match,
  );
  const { data, errors } = Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });

  // An unbalanced quote would merge all following rows into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new UserError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark (") out of place. Remove it, or save the file as .xlsx, and try again.`,
    );
  }
  return data;
}
