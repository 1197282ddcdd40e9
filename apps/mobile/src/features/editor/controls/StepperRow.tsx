import type { ReactNode } from 'react';

import { ListRow } from '../../../ui';
import { Stepper, type StepperProps } from './Stepper';

export function StepperRow(props: StepperProps): ReactNode {
  return <ListRow label={props.label} accessory={<Stepper {...props} />} />;
}
