import { formatShareCaption } from './share-caption.ts';

test.each([
  ['balayage', '#balayage'],
  ['curtain bangs', '#curtainBangs'],
  ['#Fade', '#Fade'],
  ['men’s cut & color', '#mensCutColor'],
  ['uñas', '#uñas'],
  ['✂', ''],
])('the tag "%s" is shared as "%s"', (tag, expected) => {
  expect(formatShareCaption({ caption: '', tags: [tag] })).toBe(expected);
});

test('the caption comes before the hashtags', () => {
  expect(formatShareCaption({ caption: 'Fresh color', tags: ['gloss', 'bob'] })).toBe('Fresh color\n\n#gloss #bob');
});

test('tags that give the same hashtag appear once', () => {
  expect(formatShareCaption({ caption: '', tags: ['skin fade', 'Skin-fade'] })).toBe('#skinFade');
});
