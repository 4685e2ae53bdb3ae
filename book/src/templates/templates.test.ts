import { BUILT_IN_TEMPLATES } from '@regulars/core/templates/built-in-templates.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { addTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates.ts';

const HOLIDAY_TEMPLATE = { name: 'Holiday hours', kind: 'general', subject: 'Closed', body: 'Back on Monday.' };

test('editing one field of a built-in template keeps its other fields', async () => {
  const book = await openTestBook();
  const [builtIn, ...others] = BUILT_IN_TEMPLATES;
  await book.write((tx) => updateTemplate(tx, builtIn.id, { body: 'Come back soon' }));
  expect(await listTemplates(book)).toEqual([{ ...builtIn, body: 'Come back soon' }, ...others]);
});

test('an added template follows the built-in ones', async () => {
  const book = await openTestBook();
  const id = await book.write((tx) => addTemplate(tx, HOLIDAY_TEMPLATE));
  expect(await listTemplates(book)).toEqual([...BUILT_IN_TEMPLATES, { ...HOLIDAY_TEMPLATE, id }]);
});

test('a deleted template is not listed', async () => {
  const book = await openTestBook();
  await book.write(async (tx) => deleteTemplate(tx, await addTemplate(tx, HOLIDAY_TEMPLATE)));
  expect(await listTemplates(book)).toEqual(BUILT_IN_TEMPLATES);
});
