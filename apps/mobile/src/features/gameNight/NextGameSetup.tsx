import { countSeatedPlayers, listFittingSeatCounts, suggestSeatCount } from '@card-table/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getGameText } from '../../i18n';
import {
  Button,
  colors,
  Columns,
  getSizeClass,
  IconButton,
  Panel,
  radii,
  Screen,
  ScreenHeader,
  Text,
  useWindowLayout,
} from '../../ui';
import { GameCover } from '../catalog/GameCover';
import { getSubjectName, type GameSubject } from '../game/gameSubject';
import { RuleDifferences } from '../game/RuleDifferences';
import type { TableControls } from '../lobby/lobby';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { useFlushDraft } from '../myGames/useMyGames';
import { isPresetApplied, limitSeatCount } from '../setup/normalizeSetup';
import { SeatCountPanel } from '../setup/SeatCountPanel';
import { SetupFields } from '../setup/SetupFields';
import { TurnTimerChoice } from '../setup/TurnTimerChoice';
import { useSetup } from '../setup/useSetup';
import { useEntitlements } from '../shop';
import { isCurrentGame } from './gameFit';

const COVER_HEIGHTS = { phone: 132, tablet: 320 };

interface NextGameSetupProps {
  controls: TableControls;
  subject: GameSubject;
  onBack: () => void;
}

/** The setup form for a table whose players are already seated. */
export function NextGameSetup({ controls, subject, onBack }: NextGameSetupProps): ReactNode {
  const { t } = useTranslation();
  const { table, rules, isOffline, isBusy, send, showCover } = controls;
  const { game, custom } = subject;
  const { seatLimit } = useEntitlements();
  const layout = useWindowLayout();
  const flushDraft = useFlushDraft();
  const [chosenCount, setChosenCount] = useState<number>();
  const [turnTimeoutSeconds, setTurnTimeoutSeconds] = useState(table.turnTimeoutSeconds);
  const isTableGame = isCurrentGame(table, subject);
  const initialHouseRules = isTableGame ? table.houseRules : undefined;
  const formState = useSetup(game, { custom, initialHouseRules });

  const fittingCounts = listFittingSeatCounts(table, formState.seatCounts);
  const preferredCount =
    fittingCounts.find((count) => count === chosenCount) ??
    suggestSeatCount(table, fittingCounts) ??
    countSeatedPlayers(table.seats);
  const seatCount = limitSeatCount(preferredCount, fittingCounts, seatLimit);
  const state = { ...formState, setup: { ...formState.setup, seatCount } };
  const name = getSubjectName(subject);

  /** The table's rules keep their name, also when an earlier host saved the set. */
  function getHouseRuleSetName(): string | undefined {
    const keepsRules = isTableGame && isPresetApplied(game, rules.options, state.setup.houseRules);
    if (keepsRules && table.houseRuleSetName !== null) return table.houseRuleSetName;
    return state.houseRuleSetName;
  }

  function changeGame(): void {
    const rulesChoice = custom
      ? { customGameId: custom.customGame.id }
      : { houseRules: state.setup.houseRules, houseRuleSetName: getHouseRuleSetName() };
    send(async (api) => {
      if (custom) await flushDraft(custom.customGame.id);
      const request = { gameId: game.id, seatCount, turnTimeoutSeconds, ...rulesChoice };
      const response = await api.changeGame(request);
      showCover(null);
      return response;
    });
  }

  const backButton = (
    <IconButton icon={ChevronLeft} accessibilityLabel={t('common.back')} onPress={onBack} />
  );
  const footer = isOffline ? (
    <OfflineBanner />
  ) : (
    <>
      {!layout.isShort && (
        <Text variant="caption" color="textMuted" align="center">
          {t('gameNight.changeGame.keepsTable')}
        </Text>
      )}
      <Button
        label={t('gameNight.changeGame.confirm', { game: name })}
        isDisabled={fittingCounts.length === 0}
        isLoading={isBusy}
        onPress={changeGame}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={name} left={backButton} />} footer={footer}>
      {layout.isTablet && (
        <GameCover game={game} height={COVER_HEIGHTS.tablet} style={styles.cover} />
      )}
      <Columns
        left={
          <>
            {getSizeClass(layout) === 'phone' && (
              <GameCover game={game} height={COVER_HEIGHTS.phone} style={styles.cover} />
            )}
            {fittingCounts.length > 0 && (
              <SeatCountPanel
                {...state}
                seatCounts={fittingCounts}
                updateSetup={(changes) => setChosenCount(changes.seatCount)}
              />
            )}
            <TurnTimerChoice value={turnTimeoutSeconds} onChange={setTurnTimeoutSeconds} />
          </>
        }
        right={
          custom ? (
            <Panel title={t('editor.preview.changesTitle', { base: getGameText(game.id).name })}>
              <RuleDifferences customRules={custom.customGame.rules} />
            </Panel>
          ) : (
            <SetupFields state={state} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.panel, borderWidth: 1, borderColor: colors.borderStrong },
});
