import { getBaseRules, getDealSize, isSettingEdited, listDeckFaces } from '@card-table/engine';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../../i18n';
import { colors, ToggleRow } from '../../../ui';
import { ChoiceTiles } from '../controls/ChoiceTiles';
import { Hint, UnavailableNote } from '../controls/Notes';
import { SettingPanel } from '../controls/SettingPanel';
import { StepperRow } from '../controls/StepperRow';
import type { Editor } from '../useEditor';
import { PlayersPanel } from './PlayersPanel';

const PICTURE_SIZE = 28;
const DIRECTIONS = [
  { value: 'clockwise', Icon: RotateCw },
  { value: 'counterClockwise', Icon: RotateCcw },
] as const;

function isDealSizeVariable({ content }: Editor): boolean {
  const baseRules = getBaseRules(content.rules);
  const dealSizes = baseRules.seatCounts.map((seatCount) => getDealSize(baseRules, seatCount));
  return new Set(dealSizes).size > 1 && !isSettingEdited(content.rules, 'dealSize');
}

function DealSizeFields({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { settings, setSetting } = editor;
  const declaration = editor.declarations.dealSize;
  if (!declaration.isAvailable) return <UnavailableNote reason={declaration.reason} />;

  const deckSize = listDeckFaces(settings).length * settings.copyCount;
  const evenDealSize = Math.floor(deckSize / Math.max(1, settings.maxSeatCount));
  const fittingDealSize = Math.min(declaration.max, Math.max(declaration.min, evenDealSize));

  return (
    <>
      {declaration.allowsAll && (
        <ToggleRow
          label={t('editor.deal.dealAll')}
          value={settings.dealSize === 'all'}
          onChange={(isOn) => setSetting('dealSize', isOn ? 'all' : fittingDealSize)}
        />
      )}
      {settings.dealSize !== 'all' && (
        <StepperRow
          label={t('ruleDifferences.labels.dealSize')}
          value={settings.dealSize}
          bounds={declaration}
          onChange={(value) => setSetting('dealSize', value)}
        />
      )}
      {isDealSizeVariable(editor) && (
        <Hint>{t('editor.deal.varies', { base: getGameText(editor.game.id).name })}</Hint>
      )}
    </>
  );
}

export function DealStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { direction } = editor.declarations;
  const directionTitle = t('ruleDifferences.labels.direction');

  return (
    <>
      <PlayersPanel editor={editor} />
      <SettingPanel editor={editor} title={t('editor.deal.dealSize')} settingIds={['dealSize']}>
        <DealSizeFields editor={editor} />
      </SettingPanel>
      <SettingPanel editor={editor} title={directionTitle} settingIds={['direction']}>
        {direction.isAvailable ? (
          <ChoiceTiles
            accessibilityLabel={directionTitle}
            rows={[
              DIRECTIONS.map(({ value, Icon }) => ({
                value,
                label: t(`ruleDifferences.directions.${value}`),
                picture: <Icon size={PICTURE_SIZE} color={colors.textSecondary} />,
              })),
            ]}
            value={editor.settings.direction}
            onChange={(value) => editor.setSetting('direction', value)}
          />
        ) : (
          <UnavailableNote reason={direction.reason} />
        )}
      </SettingPanel>
    </>
  );
}
