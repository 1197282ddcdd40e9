import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  colors,
  getSizeClass,
  Panel,
  spacing,
  Text,
  useWindowLayout,
} from '../../ui';
import { Viewfinder } from './Viewfinder';

const VIEWFINDER_SIZE = 96;
const ICON_SIZE = 52;

interface ScanPanelProps {
  isCameraDenied: boolean;
  onScan: () => void;
}

/** Offers the scanner, or points to the system settings when the camera is denied. */
export function ScanPanel({ isCameraDenied, onScan }: ScanPanelProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = getSizeClass(useWindowLayout()) === 'compact';
  const Icon = isCameraDenied ? CameraOff : QrCode;

  return (
    <Panel style={styles.panel}>
      {!isCompact && (
        <View aria-hidden style={styles.illustration}>
          <Viewfinder size={VIEWFINDER_SIZE} />
          <View style={styles.icon}>
            <Icon size={ICON_SIZE} color={colors.textPrimary} strokeWidth={1.5} />
          </View>
        </View>
      )}
      {isCameraDenied && (
        <Text variant="heading" role="alert" align="center">
          {t('join.cameraDenied.title')}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {t(isCameraDenied ? 'join.cameraDenied.message' : 'join.scanHint')}
      </Text>
      <ButtonRow>
        {isCameraDenied && (
          <Button
            label={t('join.cameraDenied.openSettings')}
            variant="secondary"
            onPress={() => void Linking.openSettings()}
          />
        )}
        <Button
          label={t('join.scan')}
          variant="secondary"
          icon={isCompact ? QrCode : undefined}
          onPress={onScan}
        />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, gap: spacing.md },
  illustration: { alignSelf: 'center' },
  icon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
