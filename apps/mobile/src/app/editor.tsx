import type { ReactNode } from 'react';

import { EditorRoute } from '../features/editor/EditorRoute';

export default function GameEditorRoute(): ReactNode {
  return <EditorRoute />;
}
