import type { MatchView, TableDescription } from '@card-table/engine';
import type { ReactNode } from 'react';

import { getGameText } from '../../../i18n';
import { Sheet } from '../../../ui';
import { describeMatchLength } from '../../game/ruleSections';
import { GameRules } from '../../game/GameRules';
import { ScorePanel } from '../scores/ScorePanel';
import type { TableController } from '../state/tableController';
import type { TableSession } from '../tableSession';
import { useMessageContext } from '../text/MessageText';
import { LastTrick } from './LastTrick';
import { TableMenu } from './TableMenu';

export type SheetId = 'menu' | 'rules' | 'scores' | 'lastTrick';

interface TableSheetProps {
  sheetId: SheetId;
  session: TableSession;
  controller: TableController;
  view: MatchView;
  description: TableDescription;
  onChange: (sheetId: SheetId | null) => void;
}

/** The table's one modal. Its content changes, because iOS cannot swap two modals at once. */
export function TableSheet(props: TableSheetProps): ReactNode {
  const { sheetId, session, view, description, onChange } = props;
  const { t, game } = useMessageContext();
  const gameName = session.customGame?.name ?? getGameText(game.id).name;
  const matchLength = describeMatchLength(t, game, view.round.rules);
  const close = (): void => onChange(null);
  const titles = {
    menu: gameName,
    rules: t('table.menu.rules'),
    scores: t('table.scores.title'),
    lastTrick: t('table.lastTrick'),
  };
  const subtitle = sheetId === 'scores' ? `${gameName} · ${matchLength}` : undefined;

  return (
    <Sheet isVisible title={titles[sheetId]} subtitle={subtitle} onClose={close}>
      {sheetId === 'menu' && (
        <TableMenu
          session={session}
          controller={props.controller}
          view={view}
          onShowRules={() => onChange('rules')}
          onClose={close}
        />
      )}
      {sheetId === 'rules' && <GameRules game={game} customGame={session.customGame} />}
      {sheetId === 'scores' && <ScorePanel view={view} />}
      {sheetId === 'lastTrick' && description.lastTrick && (
        <LastTrick trick={description.lastTrick} />
      )}
    </Sheet>
  );
}
