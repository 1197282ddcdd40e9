import { getGame, resolveCustomRules, sortBy } from '@card-table/engine';
import type { CustomGame } from '@card-table/protocol';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { EmptyState, spacing, TextField, useWindowLayout } from '../../ui';
import { useCatalogGames } from '../catalog/useCatalogGames';
import { useCommunityGames } from '../community/communityQueries';
import { PagedList } from '../community/PagedList';
import type { GameSubject } from '../game/gameSubject';
import { findMyGame, listMyGames, type MyGame } from '../myGames/myGame';
import { useLibrary, useMyGamesSync } from '../myGames/useMyGames';
import { getGameFit, getSubjectSeatCounts, isCurrentGame, type GameFit } from './gameFit';
import { GameOption, type GameListProps } from './GameOption';

const SEARCH_DELAY_MS = 250;
const CELL_PADDING = spacing.xs;
const FIT_ORDER: GameFit['kind'][] = ['fits', 'needsPlayers', 'leavesWaiting', 'tooManyPlayers'];

/** Returns null for rules that this version of the app cannot play. */
function toSubject(customGame: CustomGame, myGame: MyGame | null): GameSubject | null {
  const resolution = resolveCustomRules(customGame.rules);
  if (!resolution.isValid) return null;
  const game = getGame(customGame.rules.baseGameId);
  return { game, custom: { customGame, rules: resolution.rules, myGame } };
}

/** Lists the table's own game first, and then the others by how well they fit. */
function SubjectList({
  subjects,
  ...props
}: GameListProps & { subjects: GameSubject[] }): ReactNode {
  const { isWide, isTablet, isNarrow } = useWindowLayout();
  const hasTwoColumns = isTablet || (isWide && !isNarrow);
  const sortedSubjects = sortBy(subjects, (subject) =>
    isCurrentGame(props.table, subject)
      ? -1
      : FIT_ORDER.indexOf(getGameFit(props.table, getSubjectSeatCounts(subject)).kind),
  );
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.grid}>
      {sortedSubjects.map((subject) => (
        <View
          key={subject.custom?.customGame.id ?? subject.game.id}
          style={[styles.cell, { width: hasTwoColumns ? '50%' : '100%' }]}
        >
          <GameOption {...props} subject={subject} />
        </View>
      ))}
    </ScrollView>
  );
}

export function ClassicGameList(props: GameListProps): ReactNode {
  return <SubjectList {...props} subjects={useCatalogGames()} />;
}

export function OwnGameList(props: GameListProps & { onShowClassics: () => void }): ReactNode {
  const { t } = useTranslation();
  useMyGamesSync();
  const subjects = listMyGames(useLibrary(), []).flatMap((myGame) => {
    const { version = 1, author = null } = myGame.serverGame ?? {};
    return toSubject({ ...myGame.content, id: myGame.id, version, author }, myGame) ?? [];
  });
  if (subjects.length > 0) return <SubjectList {...props} subjects={subjects} />;
  return (
    <EmptyState
      illustration="table"
      title={t('gameNight.changeGame.noOwnGames.title')}
      message={t('gameNight.changeGame.noOwnGames.message')}
      action={{ label: t('gameNight.changeGame.noOwnGames.action'), onPress: props.onShowClassics }}
    />
  );
}

export function CommunityGameList(props: GameListProps): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const [searchText, setSearchText] = useState('');
  const [settledText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const query = useCommunityGames(settledText);
  const emptyKey = settledText === '' ? 'empty' : 'noResults';

  return (
    <>
      <TextField
        label={t('community.search')}
        placeholder={t('catalog.search')}
        isLabelHidden
        icon={Search}
        value={searchText}
        returnKeyType="search"
        onChangeText={setSearchText}
      />
      <PagedList
        key={settledText}
        query={query}
        getKey={(game) => game.id}
        emptyState={
          <EmptyState
            illustration="search"
            title={t(`community.${emptyKey}.title`)}
            message={t(`community.${emptyKey}.message`)}
          />
        }
        renderEntry={(game) => {
          const subject = toSubject(game, findMyGame(library, [], game.id));
          return <>{subject && <GameOption {...props} subject={subject} />}</>;
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { margin: -CELL_PADDING },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
});
