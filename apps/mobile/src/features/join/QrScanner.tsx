import { parseTableCode } from '@card-table/protocol';
import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  Button,
  CloseButton,
  colors,
  FittedText,
  IconButton,
  radii,
  Screen,
  ScreenHeader,
  spacing,
  Text,
  useWindowLayout,
} from '../../ui';
import { useBackHandler } from '../table/useBackHandler';
import { Viewfinder } from './Viewfinder';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
/** The change of the camera's 0 to 1 zoom for a button press, or a pinch to twice the size. */
const ZOOM_STEP = 0.15;
const VIEWFINDER_RATIO = 0.62;
const MAX_VIEWFINDER_SIZE = 320;
/** The height of the header, the hint, the zoom row and the margins in landscape. */
const SHORT_CONTROLS_HEIGHT = 220;

interface QrScannerProps {
  onScan: (code: string) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export function QrScanner({ onScan, onUnavailable, onClose }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, isShort } = useWindowLayout();
  const [zoom, setZoom] = useState(0);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  const hasScanned = useRef(false);
  useBackHandler(onClose);

  function changeZoom(stepCount: number): void {
    setZoom((currentZoom) => Math.min(1, Math.max(0, currentZoom + stepCount * ZOOM_STEP)));
  }

  function handleScan({ data }: BarcodeScanningResult): void {
    const code = parseTableCode(data);
    setIsCodeUnknown(code === null);
    // The camera reports a code repeatedly for as long as it is in view.
    if (code === null || hasScanned.current) return;
    hasScanned.current = true;
    onScan(code);
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('scanner-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange)));
  const viewfinderSize = Math.min(width * VIEWFINDER_RATIO, MAX_VIEWFINDER_SIZE);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('join.scan')} left={<CloseButton onPress={onClose} />} />}
      footer={
        !isShort && (
          <Button
            label={t('join.scanner.typeCode')}
            variant="secondary"
            icon={Keyboard}
            onPress={onClose}
          />
        )
      }
    >
      <GestureDetector gesture={pinchGesture}>
        <View style={styles.preview}>
          <CameraView
            testID="camera"
            facing="back"
            zoom={zoom}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleScan}
            onMountError={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.pill}>
            <Text variant="captionStrong" align="center" aria-live="polite" style={styles.hint}>
              {t(isCodeUnknown ? 'join.scanner.unknownCode' : 'join.scanHint')}
            </Text>
          </View>
          <Viewfinder size={isShort ? height - SHORT_CONTROLS_HEIGHT : viewfinderSize} />
          <View style={styles.pill}>
            <IconButton
              icon={ZoomOut}
              variant="plain"
              accessibilityLabel={t('join.scanner.zoomOut')}
              onPress={() => changeZoom(-1)}
            />
            <FittedText
              variant="captionStrong"
              align="center"
              maxLineCount={2}
              style={styles.zoomHint}
            >
              {t('join.scanner.pinchHint')}
            </FittedText>
            <IconButton
              icon={ZoomIn}
              variant="plain"
              accessibilityLabel={t('join.scanner.zoomIn')}
              onPress={() => changeZoom(1)}
            />
          </View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.scrim,
  },
  zoomHint: { flexShrink: 1 },
  hint: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
