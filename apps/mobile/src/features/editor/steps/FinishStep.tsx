import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel } from '../../../ui';
import { IconLine } from '../../game/IconLine';
import type { StepId } from '../editorSteps';
import type { Editor } from '../useEditor';
import { useTestStatus } from '../useTestMatch';

interface FinishStepProps {
  editor: Editor;
  trySave: () => boolean;
  onShowStep: (stepId: StepId) => void;
}

function Checklist({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { record } = useTestStatus(editor.content.rules);
  const status = editor.isSaved ? editor.myGame?.status : 'draft';
  const items = [
    { id: 'validRules', isDone: editor.problems.length === 0 },
    { id: 'test', isDone: record !== null || status === 'pending' || status === 'published' },
    { id: 'review', isDone: status === 'published' },
  ] as const;

  return (
    <Panel title={t('editor.finish.checklist')}>
      {items.map(({ id, isDone }) => (
        <IconLine
          key={id}
          icon={isDone ? CircleCheck : CircleDashed}
          iconColor={isDone ? 'success' : 'textMuted'}
          text={t(`editor.finish.${id}`)}
          detail={t(`editor.finish.${id}${isDone ? 'Done' : 'Todo'}`)}
        />
      ))}
    </Panel>
  );
}

export function FinishStep({ editor, trySave, onShowStep }: FinishStepProps): ReactNode {
  const { t } = useTranslation();

  function hostTable(): void {
    if (trySave()) router.navigate(`/custom/${editor.id}/create`);
  }

  return (
    <>
      {editor.problems.length > 0 && (
        <Panel title={t('editor.finish.problems')}>
          {editor.problems.map(({ field, stepId, message }) => (
            <ListRow
              key={field}
              icon={CircleAlert}
              isDestructive
              label={t(`editor.steps.${stepId}.tab`)}
              description={message}
              onPress={() => onShowStep(stepId)}
            />
          ))}
        </Panel>
      )}
      <Checklist editor={editor} />
      <Panel>
        <ListRow
          icon={Users}
          label={t('editor.finish.host')}
          description={t('editor.finish.hostHint')}
          onPress={hostTable}
        />
      </Panel>
    </>
  );
}
