import { z } from 'zod';
import { createTextSchema } from '../forms/input-schemas.ts';
import { findMergeFieldProblem, type MergeField, type MergeValues } from '../messages/merge-fields.ts';
import { findTextLengthProblem } from '../messages/text-message.ts';
import { MAX_VISIT_MESSAGE_LENGTH } from './visit-message.ts';

/** One wording serves every future visit, so it must fit in a text with long values too. */
const LONG_FIRST_NAME = 'x'.repeat(20);
const LONG_VALUES: MergeValues = {
  service: 'x'.repeat(50),
  date: 'Wednesday, September 30',
  time: '12:30 PM',
};

export function createWordingFormSchema(availableFields: readonly MergeField[], values: MergeValues) {
  const bodySchema = createTextSchema(MAX_VISIT_MESSAGE_LENGTH)
    .min(1, 'Write a message.')
    .superRefine((body, context) => {
      const message =
        findMergeFieldProblem(body, availableFields) ??
        findTextLengthProblem({ body, values: { ...values, ...LONG_VALUES } }, [LONG_FIRST_NAME]);
      if (message) context.addIssue({ code: 'custom', message });
    });
  return z.object({ body: bodySchema });
}
