import * as fc from 'fast-check';
import { areRecordsEqual, mergeRecords } from './merge.ts';
import { createNextStamp } from './stamp.ts';

const createStamp = (time) => createNextStamp(null, time, 'aaaaaaaa');

/** `edits` maps each field to `[value, time]`. */
function createRecord(edits) {
  const entries = Object.entries(edits);
  return {
    id: 'record',
    stamp: createStamp(0),
    fields: Object.fromEntries(entries.map(([field, [value]]) => [field, value])),
    fieldStamps: Object.fromEntries(entries.map(([field, [, time]]) => [field, createStamp(time)])),
  };
}

const records = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.tuple(fc.nat(3), fc.nat(5))).map(createRecord);

test('edits to different fields both survive', () => {
  const first = createRecord({ phone: ['new', 2], email: ['old', 1] });
  const second = createRecord({ phone: ['old', 1], email: ['new', 3] });
  expect(mergeRecords(first, second).fields).toEqual({ phone: 'new', email: 'new' });
});

test('a later edit does not revive a deleted record', () => {
  const merged = mergeRecords(createRecord({ deleted: [true, 1] }), createRecord({ notes: ['text', 2] }));
  expect(merged.fields).toEqual({ deleted: true });
});

test('the result does not depend on merge order', () => {
  fc.assert(
    fc.property(records, records, records, (a, b, c) => {
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(c, b)));
    }),
    { seed: 1 },
  );
});

test('merging a record with itself changes nothing', () => {
  fc.assert(
    fc.property(records, (record) => {
      expect(areRecordsEqual(mergeRecords(record, record), record)).toBe(true);
    }),
    { seed: 1 },
  );
});
