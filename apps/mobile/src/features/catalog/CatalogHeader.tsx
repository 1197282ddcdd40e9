import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TabHeader, TextField } from '../../ui';

interface CatalogHeaderProps {
  /** Null while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

export function CatalogHeader({ query, onChangeQuery }: CatalogHeaderProps): ReactNode {
  const { t } = useTranslation();

  if (query === null) {
    return (
      <TabHeader title={t('catalog.title')}>
        <IconButton
          icon={Search}
          accessibilityLabel={t('catalog.search')}
          onPress={() => onChangeQuery('')}
        />
      </TabHeader>
    );
  }

  return (
    <TextField
      label={t('catalog.search')}
      placeholder={t('catalog.search')}
      isLabelHidden
      icon={Search}
      value={query}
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
