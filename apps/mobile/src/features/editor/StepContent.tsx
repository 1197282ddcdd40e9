import type { ReactNode } from 'react';

import type { StepId } from './editorSteps';
import { DealStep } from './steps/DealStep';
import { DeckStep } from './steps/DeckStep';
import { FinishStep } from './steps/FinishStep';
import { OptionsStep } from './steps/OptionsStep';
import { OrderStep } from './steps/OrderStep';
import { TextStep } from './steps/TextStep';
import { ValuesStep } from './steps/ValuesStep';
import { WinStep } from './steps/WinStep';
import type { Editor } from './useEditor';

const STEP_COMPONENTS = {
  deck: DeckStep,
  values: ValuesStep,
  order: OrderStep,
  deal: DealStep,
  win: WinStep,
  options: OptionsStep,
  text: TextStep,
  finish: FinishStep,
};

interface StepContentProps {
  editor: Editor;
  stepId: StepId;
  trySave: () => boolean;
  onShowStep: (stepId: StepId) => void;
}

export function StepContent({ stepId, ...props }: StepContentProps): ReactNode {
  const Step = STEP_COMPONENTS[stepId];
  return <Step {...props} />;
}
