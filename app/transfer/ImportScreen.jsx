import { useEffect } from 'react';

import { usePreviousStep } from '../../components/navigation/usePreviousStep';
import { ImportFailure } from '../../components/transfer/ImportFailure';
import { ImportPreview } from '../../components/transfer/ImportPreview';
import { ImportProgress } from '../../components/transfer/ImportProgress';
import { ImportQuestion } from '../../components/transfer/ImportQuestion';
import { ImportResult } from '../../components/transfer/ImportResult';
import { ImportStart } from '../../components/transfer/ImportStart';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectImportFlow } from '../../store/transfer/transferSelectors';

const STEP_COMPONENTS = {
  idle: ImportStart,
  reading: ImportProgress,
  question: ImportQuestion,
  preview: ImportPreview,
  saving: ImportProgress,
  saved: ImportResult,
  undoing: ImportProgress,
  failed: ImportFailure,
};

// From these steps, Back returns to the first step and does not leave the screen.
const DISCARDABLE_STEPS = ['reading', 'question', 'preview', 'failed'];

export function ImportScreen({ navigation }) {
  const { resetImport } = useActions();
  const flow = useAppState(selectImportFlow);
  const Step = STEP_COMPONENTS[flow.step];
  const isDiscardable = DISCARDABLE_STEPS.includes(flow.step);
  const closeScreen = () => navigation.goBack();

  usePreviousStep(isDiscardable, resetImport);
  useEffect(() => resetImport, [resetImport]);

  return (
    <Step flow={flow} onBack={isDiscardable ? resetImport : closeScreen} onDone={closeScreen} />
  );
}
