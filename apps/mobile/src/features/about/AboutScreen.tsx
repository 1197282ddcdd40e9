import { PRIVACY_PATH, SUPPORT_PATH, TERMS_PATH } from '@card-table/protocol';
import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardFan,
  colors,
  Columns,
  ListRow,
  Mat,
  Panel,
  radii,
  Screen,
  ScreenHeader,
  sizes,
  spacing,
  Text,
} from '../../ui';
import { useOpenWebPage } from './useOpenWebPage';

const LOGO_CARDS = ['JC', 'QD', 'KS', 'AH'];

const SERVER_PAGES = [
  { labelKey: 'about.contact', icon: Mail, path: SUPPORT_PATH },
  { labelKey: 'shop.links.privacy', icon: ShieldCheck, path: PRIVACY_PATH },
  { labelKey: 'shop.links.terms', icon: FileText, path: TERMS_PATH },
] as const;

const OWN_CREDIT_IDS = ['original', 'translations'] as const;

const CREDITS = [
  { id: 'courts', url: 'https://www.me.uk/cards/' },
  { id: 'illustrations', url: 'https://game-icons.net/about.html' },
  { id: 'emojis', url: 'https://github.com/microsoft/fluentui-emoji' },
  { id: 'icons', url: 'https://lucide.dev/license' },
  { id: 'displayFont', url: 'https://github.com/undercasetype/Fraunces' },
  { id: 'textFont', url: 'https://github.com/erikdkennedy/figtree' },
  { id: 'condensedFont', url: 'https://github.com/googlefonts/OswaldFont' },
  { id: 'geometricFont', url: 'https://fonts.google.com/specimen/Righteous' },
  { id: 'wordLists', url: 'https://github.com/LDNOOBW' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { openUrl, openServerPage } = useOpenWebPage();
  const linkIcon = <ExternalLink size={sizes.smallIcon} color={colors.textMuted} />;

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <Columns
        left={
          <>
            <Mat style={styles.banner}>
              <CardFan cards={LOGO_CARDS} cardWidth={68} style={styles.fan} />
              <Text variant="display">{t('common.appName')}</Text>
              <Text color="textOnMat" align="center">
                {t('about.tagline')}
              </Text>
              <Text variant="caption" color="textOnMat">
                {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
              </Text>
            </Mat>
            <Panel>
              {SERVER_PAGES.map(({ labelKey, icon, path }) => (
                <ListRow
                  key={path}
                  icon={icon}
                  label={t(labelKey)}
                  accessory={linkIcon}
                  onPress={() => openServerPage(path)}
                />
              ))}
            </Panel>
          </>
        }
        right={
          <Panel title={t('about.creditsTitle')}>
            {CREDITS.map(({ id, url }) => (
              <ListRow
                key={id}
                label={t(`about.credits.${id}.label`)}
                description={t(`about.credits.${id}.source`)}
                accessory={linkIcon}
                onPress={() => openUrl(url)}
              />
            ))}
            {OWN_CREDIT_IDS.map((id) => (
              <ListRow
                key={id}
                label={t(`about.credits.${id}.label`)}
                description={t(`about.credits.${id}.source`)}
              />
            ))}
          </Panel>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radii.panel },
  fan: { marginBottom: spacing.xl },
});
