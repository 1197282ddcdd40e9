import type { ReactNode } from 'react';

import { TestMatchScreen } from '../features/editor/TestMatchScreen';

export default function TestMatchRoute(): ReactNode {
  return <TestMatchScreen />;
}
