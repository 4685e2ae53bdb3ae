import { combineServices, copyServices, findUsualVisit } from './service-selection.ts';

const CUT = { id: 'cut', name: 'Cut', durationMin: 45, price: 5000, processingGap: null };
const COLOR = {
  id: 'color',
  name: 'Color',
  durationMin: 90,
  price: 11_000,
  processingGap: { offsetMin: 30, durationMin: 30 },
};

test('several services make one visit with their total length and price', () => {
  expect(combineServices([CUT, COLOR])).toMatchObject({ service: 'Cut + Color', durationMin: 135, price: 16_000 });
});

test('a processing gap is offset by the services before it', () => {
  expect(combineServices([CUT, COLOR]).processingGaps).toEqual([{ offsetMin: 75, durationMin: 30 }]);
});

test('services without a price give no price, not zero', () => {
  expect(combineServices([{ ...CUT, price: null }]).price).toBeNull();
});

test('a free service gives a price of zero', () => {
  expect(combineServices([{ ...CUT, price: 0 }]).price).toBe(0);
});

test('a copy takes the current menu price', () => {
  expect(copyServices(combineServices([CUT]), [{ ...CUT, price: 5500 }]).price).toBe(5500);
});

test('a copy keeps a price that the owner overrode', () => {
  expect(copyServices({ ...combineServices([CUT]), price: 4000 }, [{ ...CUT, price: 5500 }]).price).toBe(4000);
});

test('the usual visit is the latest one with the most frequent service', () => {
  const visits = [{ service: 'Updo' }, { service: 'Cut' }, { service: 'Cut' }];
  expect(findUsualVisit(visits)).toBe(visits[1]);
});
