import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '../../ui';
import { useLibrary, useMyGamesSync } from '../myGames/useMyGames';

interface PublishedGamesToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Offers an author to remove their published games along with their account. */
export function PublishedGamesToggle(props: PublishedGamesToggleProps): ReactNode {
  const { t } = useTranslation();
  useMyGamesSync();
  const count = useLibrary().serverGames?.filter((game) => game.liveVersion).length ?? 0;
  if (count === 0) return null;
  return (
    <ToggleRow
      {...props}
      label={t('community.deletion.label', { count })}
      description={t('community.deletion.description')}
    />
  );
}
