import { BUILT_IN_TEMPLATES, findBuiltInTemplate, type Template } from '@regulars/core/templates/built-in-templates.ts';
import { asc, eq } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { templateCollection, templates } from './tables.ts';

type TemplateFields = Omit<Template, 'id'>;

/** The row of a built-in template holds only the edited fields, so edits from two phones merge. */
function applyEdits(builtIn: Template, edits: Template | undefined): Template {
  return {
    ...builtIn,
    name: edits?.name || builtIn.name,
    subject: edits?.subject || builtIn.subject,
    body: edits?.body || builtIn.body,
  };
}

/** Returns the built-in templates with the owner's edits, then the owner's own templates in name order. */
export async function listTemplates({ db }: BookReader): Promise<Template[]> {
  const { id, name, kind, subject, body } = templates;
  const rows = await db
    .select({ id, name, kind, subject, body })
    .from(templates)
    .where(eq(templates.deleted, false))
    .orderBy(asc(name));
  return [
    ...BUILT_IN_TEMPLATES.map((builtIn) =>
      applyEdits(
        builtIn,
        rows.find((row) => row.id === builtIn.id),
      ),
    ),
    ...rows.filter((row) => !findBuiltInTemplate(row.id)),
  ];
}

export function addTemplate(tx: BookTransaction, { name, kind, subject, body }: TemplateFields): Promise<string> {
  return tx.insert(templateCollection, { name, kind, subject, body });
}

/** A built-in template gets a row with its own id when it is first edited. */
export async function updateTemplate(
  tx: BookTransaction,
  templateId: string,
  patch: Partial<TemplateFields>,
): Promise<void> {
  if (findBuiltInTemplate(templateId)) await tx.insert(templateCollection, { id: templateId });
  await tx.update(templateCollection, templateId, patch);
}

export function deleteTemplate(tx: BookTransaction, templateId: string): Promise<void> {
  return tx.delete(templateCollection, [templateId]);
}
