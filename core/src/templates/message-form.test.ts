import { appendBookingLink, BUILT_IN_TEMPLATES } from './built-in-templates.ts';
import { createMessageFormSchema } from './message-form.ts';

function listErrors(channel, text, { values = {}, firstNames = ['Ana'] } = {}) {
  const schema = createMessageFormSchema(channel, { values, links: [] }, firstNames);
  return schema.safeParse({ subject: 'News', body: 'Hi', ...text }).error?.issues.map(({ message }) => message) ?? [];
}

test.each(BUILT_IN_TEMPLATES)('template "$name" is valid on both channels', (template) => {
  expect([...listErrors('email', template), ...listErrors('text', template)]).toEqual([]);
});

test.each(['subject', 'body'])('a mistyped merge field in the %s is rejected', (field) => {
  expect(listErrors('email', { [field]: 'Hi {firstname}' })).toEqual([expect.stringContaining('{firstname}')]);
});

test('a text ignores the subject', () => {
  expect(listErrors('text', { subject: '{firstname}' })).toEqual([]);
});

test('{booking_link} is accepted only while a link exists', () => {
  const text = { body: '{booking_link}' };
  expect(listErrors('email', text)).toEqual([expect.stringContaining('published')]);
  expect(listErrors('email', text, { values: { booking_link: 'https://example.com/s/ana' } })).toEqual([]);
});

test('a text is rejected if one recipient’s name pushes it past four segments', () => {
  const text = { body: `{first_name} ${'a'.repeat(300)}` };
  expect(listErrors('text', text, { firstNames: ['Ana'] })).toEqual([]);
  expect(listErrors('text', text, { firstNames: ['Ana', 'Łukasz'] })).toEqual([expect.stringContaining('too long')]);
});

test('the booking link is appended once', () => {
  expect(appendBookingLink(appendBookingLink('Hi')).match(/\{booking_link\}/g)).toHaveLength(1);
});
