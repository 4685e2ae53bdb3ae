import { fillMergeFields, findMergeFieldProblem } from './merge-fields.ts';

const AVAILABLE_FIELDS = ['first_name', 'business_name'];

test('a value is inserted literally', () => {
  const values = { first_name: '{business_name} $&', business_name: 'Juniper' };
  expect(fillMergeFields('{first_name} at {business_name}', values)).toBe('{business_name} $& at Juniper');
});

test('missing names get defaults', () => {
  expect(fillMergeFields('Hi {first_name}, visit {business_name}', {})).toBe('Hi there, visit our studio');
});

test.each(['{firstname}', '{First_Name}', '{first name}', '{{first_name}}', '{first_name', 'first_name}'])(
  '%s is reported as mistyped',
  (token) => {
    expect(findMergeFieldProblem(`Hi ${token}, from {business_name}`, AVAILABLE_FIELDS)).toContain(`${token} can’t`);
  },
);

test('a field that is not available is explained', () => {
  expect(findMergeFieldProblem('Book at {booking_link}', AVAILABLE_FIELDS)).toContain('once your website is published');
});

test('available fields are accepted', () => {
  expect(findMergeFieldProblem('{first_name}{business_name} :-}', AVAILABLE_FIELDS)).toBeUndefined();
});
