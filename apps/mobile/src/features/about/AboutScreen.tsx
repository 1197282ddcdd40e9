import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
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
  showToast,
  sizes,
  spacing,
  Text,
} from '../../ui';
import { LegalLinks } from '../shop/LegalLinks';

const LOGO_CARDS = ['JC', 'QD', 'KS', 'AH'];

const CREDITS = [
  { id: 'courts', url: 'https://www.me.uk/cards/' },
  { id: 'illustrations', url: 'https://game-icons.net/about.html' },
  { id: 'emojis', url: 'https://github.com/microsoft/fluentui-emoji' },
  { id: 'icons', url: 'https://lucide.dev/license' },
  { id: 'displayFont', url: 'https://github.com/undercasetype/Fraunces' },
  { id: 'textFont', url: 'https://github.com/erikdkennedy/figtree' },
  { id: 'condensedFont', url: 'https://github.com/googlefonts/OswaldFont' },
  { id: 'geometricFont', url: 'https://fonts.google.com/specimen/Righteous' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();

  function openCredit(url: string): void {
    openURL(url).catch(() => showToast({ message: t('about.openFailed'), tone: 'danger' }));
  }

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <Columns
        left={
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
        }
        right={
          <Panel title={t('about.creditsTitle')}>
            {CREDITS.map(({ id, url }) => (
              <ListRow
                key={id}
                label={t(`about.credits.${id}.label`)}
                description={t(`about.credits.${id}.source`)}
                accessory={<ExternalLink size={sizes.smallIcon} color={colors.textMuted} />}
                onPress={() => openCredit(url)}
              />
            ))}
          </Panel>
        }
      />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radii.panel },
  fan: { marginBottom: spacing.xl },
});
