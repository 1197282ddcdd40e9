import { countAvailablePlayers } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CloseButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useIsTypingInLandscape,
} from '../../ui';
import type { GameSubject } from '../game/gameSubject';
import type { TableControls } from '../lobby/lobby';
import { useBackHandler } from '../table/useBackHandler';
import { Cover } from './Cover';
import { ClassicGameList, CommunityGameList, OwnGameList } from './GameLists';
import { NextGameSetup } from './NextGameSetup';

const SOURCES = ['classic', 'mine', 'community'] as const;

/** The host picks the table's next game, and then its seats and rules. */
export function ChangeGameScreen({ controls }: { controls: TableControls }): ReactNode {
  const { t } = useTranslation();
  const { table, showCover } = controls;
  const isTypingInLandscape = useIsTypingInLandscape();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('classic');
  const [subject, setSubject] = useState<GameSubject | null>(null);
  const goBack = (): void => (subject ? setSubject(null) : showCover(null));
  useBackHandler(goBack);
  const listProps = { table, onSelect: setSubject };
  const playerCount = countAvailablePlayers(table);

  return (
    <Cover cover={subject && <NextGameSetup {...{ controls, subject }} onBack={goBack} />}>
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={t('gameNight.changeGame.title')}
            subtitle={t('gameNight.changeGame.subtitle', { count: playerCount })}
            left={<CloseButton onPress={goBack} />}
          />
        }
      >
        {!isTypingInLandscape && (
          <SegmentedControl
            kind="tabs"
            accessibilityLabel={t('gameNight.changeGame.title')}
            options={SOURCES.map((value) => ({
              value,
              label: t(`gameNight.changeGame.sources.${value}`),
            }))}
            value={source}
            onChange={setSource}
          />
        )}
        {source === 'classic' && <ClassicGameList {...listProps} />}
        {source === 'mine' && (
          <OwnGameList {...listProps} onShowClassics={() => setSource('classic')} />
        )}
        {source === 'community' && <CommunityGameList {...listProps} />}
      </Screen>
    </Cover>
  );
}
