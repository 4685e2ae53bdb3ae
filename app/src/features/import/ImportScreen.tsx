import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ColumnsStep } from './ColumnsStep.tsx';
import { ContactsStep } from './ContactsStep.tsx';
import { PreviewStep } from './PreviewStep.tsx';
import { SourceStep } from './SourceStep.tsx';
import { SummaryStep } from './SummaryStep.tsx';
import { useImportFlow, type ImportFlow } from './use-import-flow.ts';

const DOUBLE_TAP_MS = 350;

/** Each step has its main button in the same position, so the second tap of a double tap would skip a step. */
function DoubleTapBlocker(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

function CurrentStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { step, setStep, progress, chooseFile, chooseContacts, startImport, confirmUndo } = flow;

  if (progress) {
    return (
      <Screen title="Import">
        <EmptyState icon="tray-arrow-down" title="One moment" message="Keep Regulars open until this finishes." />
        <Progress {...progress} />
      </Screen>
    );
  }

  switch (step.name) {
    case 'source':
      return <SourceStep {...step} onChooseFile={chooseFile} onChooseContacts={chooseContacts} />;
    case 'contacts':
      return (
        <ContactsStep
          selection={step.selection}
          onChange={(selection) => setStep({ ...step, selection })}
          onImport={(plan) => startImport(plan, step)}
        />
      );
    case 'columns':
      return (
        <ColumnsStep
          {...step}
          onChange={(plan) => setStep({ ...step, plan })}
          onPreview={() => setStep({ name: 'preview', plan: step.plan, origin: step })}
        />
      );
    case 'preview':
      return <PreviewStep plan={step.plan} onImport={() => startImport(step.plan, step.origin)} />;
    case 'summary': {
      const { origin } = step;
      const hasOtherSheets = origin.name === 'columns' && origin.sheets.length > 1;
      return (
        <SummaryStep
          sheet={step.plan.sheet}
          result={step.result}
          onChange={(result) => setStep({ ...step, result })}
          onUndo={() => confirmUndo(step.result, origin)}
          onChooseSheet={hasOtherSheets ? () => setStep(origin) : undefined}
        />
      );
    }
  }
}

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  return (
    <>
      <CurrentStep flow={flow} />
      <DoubleTapBlocker key={flow.step.name} />
    </>
  );
}
