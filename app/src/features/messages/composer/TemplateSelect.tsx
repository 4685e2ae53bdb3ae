import type { Template } from '@regulars/core/templates/built-in-templates.ts';
import type { ReactElement } from 'react';
import { useAction } from '../../../state/use-action.ts';
import { useFeedback } from '../../../ui/feedback/feedback.ts';
import { SelectField } from '../../../ui/fields/SelectField.tsx';
import type { DraftState } from './use-draft.ts';

export function TemplateSelect({ draft, templates }: { draft: DraftState; templates: Template[] }): ReactElement {
  const { confirm } = useFeedback();
  const options = templates
    .filter(({ kind }) => (kind === 'reviewRequest') === (draft.kind === 'reviewRequest'))
    .map(({ id, name, body }) => ({ value: id, label: name, description: body }));

  const selectTemplate = useAction(async (templateId: string) => {
    const canReplaceText =
      !draft.form.formState.isDirty ||
      (await confirm({
        title: 'Replace what you wrote?',
        message: 'The template takes the place of your subject and message.',
        confirmLabel: 'Replace',
        cancelLabel: 'Keep my text',
      }));
    if (canReplaceText) draft.applyTemplate(templates.find(({ id }) => id === templateId));
  });

  return (
    <SelectField
      label="Template"
      value={draft.template?.id ?? ''}
      options={[{ value: '', label: 'None' }, ...options]}
      onChange={selectTemplate.run}
    />
  );
}
