import { normalizeReviewLink } from './review-links.ts';

test.each([
  ['google', 'g.page/r/AbC123/review'],
  ['google', 'search.google.com/local/writereview?placeid=AbC123'],
  ['google', 'maps.app.goo.gl/AbC123'],
  ['facebook', 'facebook.com/juniper/reviews'],
  ['yelp', 'www.yelp.co.uk/biz/juniper'],
  ['yelp', 'yelp.to/AbC123'],
])('a %s link without a scheme is accepted: %s', (site, link) => {
  expect(normalizeReviewLink(link, site)).toBe(`https://${link}`);
});

test.each(['google.com', 'yelp.com/biz/juniper', 'google.com.example.org/review', 'javascript:alert(1)', 'my salon'])(
  '"%s" is not a Google review link',
  (text) => {
    expect(normalizeReviewLink(text, 'google')).toBeUndefined();
  },
);
