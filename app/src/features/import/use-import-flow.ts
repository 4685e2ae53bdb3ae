import { runImport, undoImport } from '@regulars/book/import/import-commands.ts';
import { createBestPlan, findOpenQuestion, type ImportPlan } from '@regulars/book/import/import-plan.ts';
import type { ImportResult } from '@regulars/book/import/import-result.ts';
import { readImportFile } from '@regulars/book/import/sources/read-file.ts';
import type { Sheet } from '@regulars/book/import/sources/sheet.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { PickedDocument } from '../../services.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import type { ContactList } from './address-book.ts';
import { useProgress, type ProgressState } from './use-progress.ts';

export interface ContactSelection extends ContactList {
  selectedIndexes: ReadonlySet<number>;
}

/** `origin` is the step in which the plan was made. */
type ImportStep =
  | { name: 'source'; refusal?: string; isContactAccessDenied?: boolean }
  | { name: 'contacts'; selection: ContactSelection }
  | { name: 'columns'; sheets: Sheet[]; plan: ImportPlan }
  | { name: 'preview'; origin: ImportStep; plan: ImportPlan }
  | { name: 'summary'; origin: ImportStep; plan: ImportPlan; result: ImportResult };

export interface ImportFlow {
  step: ImportStep;
  setStep: (step: ImportStep) => void;
  progress: ProgressState | null;
  chooseFile: () => void;
  chooseContacts: () => void;
  startImport: (plan: ImportPlan, origin: ImportStep) => void;
  confirmUndo: (result: ImportResult, origin: ImportStep) => void;
}

const UNDO_CONFIRMATION = {
  title: 'Undo this import?',
  message: 'Everything it added is removed, and any details it filled in go back to how they were.',
  confirmLabel: 'Undo import',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

/** The steps share one route, because a sheet is too large for navigation parameters. */
export function useImportFlow(): ImportFlow {
  const book = useBook();
  const { today } = useProfile();
  const { documentPicker, addressBook } = useServices();
  const { confirm, showToast } = useFeedback();
  const { progress, trackProgress } = useProgress();
  const [step, setStep] = useState<ImportStep>({ name: 'source' });

  // Back returns to the previous step, and does nothing while work is in progress.
  usePreventRemove(progress !== null || (step.name !== 'source' && step.name !== 'summary'), () => {
    if (!progress) setStep(step.name === 'preview' ? step.origin : { name: 'source' });
  });

  async function readDocument({ reader, name }: PickedDocument): Promise<ImportStep> {
    try {
      const sheets = await readImportFile(reader, name);
      const plan = createBestPlan(sheets, today);
      const needsMapping = !plan.sheet.contactHeaders || findOpenQuestion(plan) !== undefined;
      return needsMapping ? { name: 'columns', sheets, plan } : { name: 'preview', plan, origin: { name: 'source' } };
    } catch (error) {
      if (error instanceof UserError) return { name: 'source', refusal: error.message };
      throw error;
    } finally {
      await reader.close();
    }
  }

  const chooseFile = useAction(async () => {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument)
      setStep(await trackProgress(`Reading ${pickedDocument.name}`, () => readDocument(pickedDocument)));
  });

  const chooseContacts = useAction(async () => {
    const list = await trackProgress('Reading your contacts', () => addressBook.listContacts());
    if (list === 'denied') setStep({ name: 'source', isContactAccessDenied: true });
    else setStep({ name: 'contacts', selection: { ...list, selectedIndexes: new Set() } });
  });

  const startImport = useAction(async (plan: ImportPlan, origin: ImportStep) => {
    const result = await trackProgress(`Adding your ${plan.kind}`, (onProgress) =>
      book.write((tx) => runImport(tx, plan, onProgress)),
    );
    setStep({ name: 'summary', origin, plan, result });
  });

  const confirmUndo = useAction(async (result: ImportResult, origin: ImportStep) => {
    if (!(await confirm(UNDO_CONFIRMATION))) return;
    await trackProgress('Undoing the import', (onProgress) => book.write((tx) => undoImport(tx, result, onProgress)));
    setStep(origin);
    showToast('Import undone');
  });

  return {
    step,
    setStep,
    progress,
    chooseFile: chooseFile.run,
    chooseContacts: chooseContacts.run,
    startImport: startImport.run,
    confirmUndo: confirmUndo.run,
  };
}
