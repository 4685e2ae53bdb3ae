import { BUILT_IN_TEMPLATES, findBuiltInTemplate, type Template } from '@regulars/core/templates/built-in-templates.ts';
import { asc, eq } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { templateCollection, templates } from './tables.ts';

type TemplateFields = Omit<Template, 'id'>;

/** Returns the built-in templates with the owner's edits, then the owner's own templates in name order. */
export async function listTemplates({ db }: BookReader): Promise<Template[]> {
  const { id, name, kind, subject, body } = templates;
  const rows = await db
    .select({ id, name, kind, subject, body })
    .from(templates)
    .where(eq(templates.deleted, false))
    .orderBy(asc(name));
  return [
    ...BUILT_IN_TEMPLATES.map((builtIn) => rows.find((row) => row.id === builtIn.id) ?? builtIn),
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
  const builtIn = findBuiltInTemplate(templateId);
  if (builtIn) await tx.insert(templateCollection, builtIn);
  await tx.update(templateCollection, templateId, patch);
}

export function deleteTemplate(tx: BookTransaction, templateId: string): Promise<void> {
  return tx.delete(templateCollection, [templateId]);
}
