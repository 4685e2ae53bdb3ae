import { sumTakings } from './takings.ts';

const createVisit = (overrides) => ({ status: 'done', price: 5000, tip: null, paymentMethod: null, ...overrides });

test('only done visits count', () => {
  const visits = ['booked', 'done', 'noShow', 'cancelled'].map((status) => createVisit({ status }));
  expect(sumTakings(visits).paid).toBe(5000);
});

test('tips and unpaid visits are summed separately', () => {
  const visits = [
    createVisit({ tip: 800, paymentMethod: 'card' }),
    createVisit({ price: 3000, paymentMethod: 'unpaid' }),
  ];
  expect(sumTakings(visits)).toEqual({ paid: 5000, tips: 800, unpaid: 3000 });
});
