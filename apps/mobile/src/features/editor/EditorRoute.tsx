import { createCustomRules, findGame, type Game } from '@card-table/engine';
import type { CustomGameContent } from '@card-table/protocol';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { createUuid } from '../../api/createUuid';
import { getGameText, i18n } from '../../i18n';
import { useServices, type Services } from '../../services';
import { getLibrary, getWorkingCopies } from '../../state/myGames';
import { showToast } from '../../ui';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { listMyGames } from '../myGames/myGame';
import { AccessGate } from '../shop';
import { EditorScreen } from './EditorScreen';
import { STEP_IDS } from './editorSteps';

/** `base` starts a game and `id` edits one. */
type EditorParams = { id?: string; base?: string; step?: string };

interface EditorTarget {
  id: string;
  game: Game;
  initialContent: CustomGameContent;
  isResumed: boolean;
}

function createInitialContent(game: Game): CustomGameContent {
  const name = i18n.t('editor.defaultName', { base: getGameText(game.id).name });
  return { name, notes: '', tips: [], rules: createCustomRules(game.id) };
}

/** A game of the same base that was left before its first save is resumed, not started again. */
function findTarget(services: Services, { id, base }: EditorParams): EditorTarget | null {
  const myGame = listMyGames(getLibrary(), getWorkingCopies()).find((candidate) =>
    id === undefined
      ? candidate.status === 'unsaved' && candidate.content.rules.baseGameId === base
      : candidate.id === id,
  );
  const game = findGame(myGame?.content.rules.baseGameId ?? base ?? '');
  if (!game) return null;
  return {
    id: myGame?.id ?? createUuid(services),
    game,
    initialContent: createInitialContent(game),
    isResumed: Boolean(myGame?.workingCopy),
  };
}

function EditorSession(params: EditorParams): ReactNode {
  const services = useServices();
  const [target] = useState(() => findTarget(services, params));

  useEffect(() => {
    if (target?.isResumed) showToast({ message: i18n.t('editor.notices.resumed') });
  }, [target]);

  if (!target) return <NotFoundScreen />;
  return (
    <AccessGate game={target.game}>
      <EditorScreen
        id={target.id}
        initialContent={target.initialContent}
        initialStepId={STEP_IDS.find((stepId) => stepId === params.step) ?? 'deck'}
      />
    </AccessGate>
  );
}

export function EditorRoute(): ReactNode {
  const { id, base, step } = useLocalSearchParams<EditorParams>();
  return <EditorSession key={id ?? base} id={id} base={base} step={step} />;
}
