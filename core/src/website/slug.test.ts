import { slugSchema, suggestSlug } from './slug.ts';

test.each(['ana-cuts', 'a1b', 'a'.repeat(30)])('the slug %s is valid', (slug) => {
  expect(slugSchema.parse(slug)).toBe(slug);
});

test.each(['ab', 'a'.repeat(31), 'ana cuts', 'ana_cuts', 'añá', '../ana', 'ana\ncuts'])(
  'the slug %j is invalid',
  (slug) => {
    expect(slugSchema.safeParse(slug).success).toBe(false);
  },
);

test('a typed slug is trimmed and lowercased', () => {
  expect(slugSchema.parse(' Ana-Cuts ')).toBe('ana-cuts');
});

test.each([
  ['Zoë’s Nails & Brows', 'zoes-nails-brows'],
  ['The Very Long Name of a Salon Downtown', 'the-very-long-name-of-a-salon'],
  ['美容室', ''],
])('the suggestion for %s is "%s"', (businessName, expectedSlug) => {
  expect(suggestSlug(businessName)).toBe(expectedSlug);
});
