import { SEARCH_QUERY_MAX_LENGTH } from '@card-table/protocol';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TabHeader, TextField } from '../../ui';
import { openMyGames } from '../community/CreateBanner';

interface CatalogHeaderProps {
  /** Null while the search field is closed. */
  query: string | null;
  searchLabel: string;
  onChangeQuery: (query: string | null) => void;
}

export function CatalogHeader({
  query,
  searchLabel,
  onChangeQuery,
}: CatalogHeaderProps): ReactNode {
  const { t } = useTranslation();

  if (query === null) {
    return (
      <TabHeader title={t('catalog.title')}>
        <IconButton
          icon={Search}
          accessibilityLabel={searchLabel}
          onPress={() => onChangeQuery('')}
        />
        <IconButton icon={Plus} accessibilityLabel={t('myGames.title')} onPress={openMyGames} />
      </TabHeader>
    );
  }

  return (
    <TextField
      label={searchLabel}
      placeholder={searchLabel}
      isLabelHidden
      icon={Search}
      value={query}
      maxLength={SEARCH_QUERY_MAX_LENGTH}
      autoFocus
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChangeQuery}
      accessory={
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('catalog.closeSearch')}
          onPress={() => onChangeQuery(null)}
        />
      }
    />
  );
}
