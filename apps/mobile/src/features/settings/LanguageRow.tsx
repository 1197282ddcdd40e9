import { LANGUAGE_SETTINGS, type Language } from '@card-table/protocol';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { getLanguage } from '../../i18n';
import { settings, updateSettings } from '../../state';
import { ListRow, RadioGroup, Sheet } from '../../ui';

/** Each language under its own name, so that a player can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  de: 'Deutsch',
};

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const current = useSnapshot(settings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('settings.language.label');

  return (
    <>
      <ListRow
        icon={Languages}
        label={label}
        description={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <RadioGroup
          accessibilityLabel={label}
          options={LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: value === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[value],
          }))}
          value={current.language}
          onChange={(language) => {
            updateSettings({ language });
            setIsSheetVisible(false);
          }}
        />
      </Sheet>
    </>
  );
}
