import { GAMES } from '@card-table/engine';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import type { CatalogGame } from './filterGames';

const TIER_ORDER = { free: 0, premium: 1 };

/** Returns every game with its translated name: the free ones first, then by name. */
export function useCatalogGames(): CatalogGame[] {
  const { i18n } = useTranslation();
  return useMemo(() => {
    const games = GAMES.map((game) => {
      const { name, presets } = getGameText(game.id);
      return { game, name, presetNames: Object.values(presets) };
    });
    return games.sort(
      (first, second) =>
        TIER_ORDER[first.game.catalog.tier] - TIER_ORDER[second.game.catalog.tier] ||
        first.name.localeCompare(second.name, i18n.language),
    );
  }, [i18n.language]);
}
