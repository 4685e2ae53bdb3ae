import { composeText, countTextSegments, findTextLengthProblem } from './text-message.ts';

const values = { first_name: 'Ana', business_name: 'Juniper' };
const OVERHEAD_LENGTH = 'Juniper: Ana\nReply STOP to opt out.'.length;

function createDraftOfLength(length) {
  return { values, body: `{first_name}${'x'.repeat(length - OVERHEAD_LENGTH)}` };
}

test('a text that omits the business name gets it as a prefix', () => {
  expect(composeText({ values, body: 'Hi {first_name}' })).toBe('Juniper: Hi Ana\nReply STOP to opt out.');
});

test('a text that names the business gets no prefix', () => {
  expect(composeText({ values, body: 'Hi from {business_name}' })).toMatch(/^Hi from Juniper\n/);
});

test('smart punctuation does not force UCS-2', () => {
  expect(countTextSegments(composeText({ values, body: `It’s “time” – ${'x'.repeat(100)}…` }))).toBe(1);
});

test('four full segments are accepted', () => {
  expect(findTextLengthProblem(createDraftOfLength(612), ['Ana'])).toBeUndefined();
});

test('the longest name decides the limit', () => {
  expect(findTextLengthProblem(createDraftOfLength(612), ['Ana', 'Anna'])).toContain('too long');
});

test('a short name that forces UCS-2 decides the limit', () => {
  expect(findTextLengthProblem(createDraftOfLength(300), ['Alexandria', 'Łuk'])).toContain('too long');
});
