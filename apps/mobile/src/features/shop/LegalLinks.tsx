import { PRIVACY_PATH, TERMS_PATH } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, Text, Touchable } from '../../ui';
import { useOpenWebPage } from '../about/useOpenWebPage';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { openServerPage } = useOpenWebPage();
  const links = [
    { label: t('shop.links.terms'), path: TERMS_PATH },
    { label: t('shop.links.privacy'), path: PRIVACY_PATH },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          accessibilityLabel={label}
          onPress={() => openServerPage(path)}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the surrounding gaps, and each other when they wrap.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.xs,
  },
  label: { textDecorationLine: 'underline' },
});
