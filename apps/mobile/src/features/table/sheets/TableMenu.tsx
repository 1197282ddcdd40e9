import { HAND_SORTS, type MatchView } from '@card-table/engine';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bot from 'lucide-react-native/icons/bot';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import Pause from 'lucide-react-native/icons/pause';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { ChoicePanel, ConfirmDialog, ListRow, Panel } from '../../../ui';
import { SignInRow } from '../../account/SignInRow';
import { TablePlayersPanel } from '../../friends/TablePlayersPanel';
import { HouseRulesSummary } from '../../game/HouseRulesSummary';
import { navigateHome } from '../../lobby/tableNavigation';
import { BotSpeedChoice } from '../../settings/BotSpeedChoice';
import { FeedbackToggles } from '../../settings/FeedbackToggles';
import type { TableController } from '../state/tableController';
import type { TableSession } from '../tableSession';
import { useMessageContext } from '../text/MessageText';
import { getPlayerName } from '../text/playerNames';

interface TableMenuProps {
  session: TableSession;
  controller: TableController;
  view: MatchView;
  onShowRules: () => void;
  onClose: () => void;
}

export function TableMenu(props: TableMenuProps): ReactNode {
  const { session, controller, view, onShowRules, onClose } = props;
  const { handSort, handPositionCount } = useSnapshot(controller.state).current;
  const { pause, showVisitors } = session.online ?? {};
  const { t, game, players } = useMessageContext();
  const [confirmation, setConfirmation] = useState<'leave' | { seatIndex: number } | null>(null);
  const mode = session.online ? 'online' : 'solo';
  const replacedIndex = typeof confirmation === 'object' ? confirmation?.seatIndex : undefined;
  const replacedName = getPlayerName(t, players, replacedIndex ?? 0);

  const dialog =
    replacedIndex === undefined
      ? {
          title: t(`table.menu.leave.${mode}.title`),
          message: t(`table.menu.leave.${mode}.message`),
          confirmLabel: t(`table.menu.leave.${mode}.label`),
        }
      : {
          title: t('table.menu.replace.label', { name: replacedName }),
          message: t('table.menu.replace.message', { name: replacedName }),
          confirmLabel: t('table.menu.replace.confirm'),
        };

  const closeBefore = (action: () => void) => (): void => {
    onClose();
    action();
  };

  function handleConfirm(): void {
    onClose();
    if (replacedIndex === undefined) session.leave();
    else session.online?.replaceWithBot(replacedIndex);
  }

  return (
    <>
      <Panel title={t('table.menu.houseRules')}>
        <HouseRulesSummary
          game={game}
          options={view.round.rules.options}
          customRules={session.customGame?.rules}
        />
      </Panel>
      <Panel>
        {pause && view.phase !== 'finished' && (
          <ListRow icon={Pause} label={t('table.menu.pause')} onPress={closeBefore(pause)} />
        )}
        {showVisitors && (
          <ListRow
            icon={QrCode}
            label={t('table.menu.visitors')}
            onPress={closeBefore(showVisitors)}
          />
        )}
        <ListRow icon={BookOpen} label={t('table.menu.rules')} onPress={onShowRules} />
        <FeedbackToggles />
      </Panel>
      {handPositionCount > 1 && (
        <ChoicePanel
          title={t('table.sort.title')}
          options={HAND_SORTS.map((value) => ({ value, label: t(`table.sort.${value}`) }))}
          value={handSort}
          onChange={controller.setHandSort}
        />
      )}
      {session.solo && <BotSpeedChoice />}
      {session.online && (
        <TablePlayersPanel players={session.online.listOtherPlayers()} onCloseMenu={onClose} />
      )}
      {session.online && <SignInRow onOpen={onClose} />}
      <Panel>
        {players.map(
          (player, seatIndex) =>
            player.isReplaceable && (
              <ListRow
                key={seatIndex}
                icon={Bot}
                label={t('table.menu.replace.label', {
                  name: getPlayerName(t, players, seatIndex),
                })}
                onPress={() => setConfirmation({ seatIndex })}
              />
            ),
        )}
        {!session.online && (
          <ListRow
            icon={House}
            label={t('table.menu.finishLater')}
            onPress={closeBefore(navigateHome)}
          />
        )}
        <ListRow
          icon={LogOut}
          label={t(`table.menu.leave.${mode}.label`)}
          isDestructive
          onPress={() => setConfirmation('leave')}
        />
      </Panel>
      <ConfirmDialog
        {...dialog}
        isVisible={confirmation !== null}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setConfirmation(null)}
      />
    </>
  );
}
