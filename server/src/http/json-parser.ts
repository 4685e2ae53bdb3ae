import { ApiError } from '@regulars/core/api/api-error.ts';
import type { FastifyInstance } from 'fastify';

/** Parsing and validation cost time and memory per value. A message to the most recipients has about 50,000. */
export const MAX_JSON_VALUE_COUNT = 200_000;

/** Counts the delimiters outside strings that precede a value. */
function countValues(json: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '[' || character === '{')) valueCount += 1;
  }
  return valueCount;
}

/** Limits the number of values before Fastify's parser runs. An empty body counts as no body. */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') return done(null, undefined);
    if (countValues(json) > MAX_JSON_VALUE_COUNT) {
      return done(new ApiError('payload_too_large', `The body has more than ${MAX_JSON_VALUE_COUNT} JSON values.`));
    }
    return parseJson(request, json, done);
  });
}
