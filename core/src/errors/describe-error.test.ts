import { describeError } from './describe-error.ts';

test('the description omits messages, including lines that resemble stack frames', () => {
  const error = new Error('Failed query\nparams: Ana\n    at 12 Elm Street', { cause: new Error('ana@example.com') });
  expect(JSON.stringify(describeError(error))).not.toMatch(/Ana|Elm|example\.com/);
});
