import {
  getBaseRules,
  getInheritedSetting,
  listCustomOptionIds,
  type RoundGoal,
} from '@card-table/engine';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoicePanel, Panel, ToggleRow } from '../../../ui';
import { getMatchLengthLabel } from '../../game/describeHouseRules';
import { FieldErrors, Hint, UnavailableNote } from '../controls/Notes';
import { SettingPanel } from '../controls/SettingPanel';
import { Stepper } from '../controls/Stepper';
import type { Editor } from '../useEditor';

const LIMIT_ICONS = { targetScore: Flag, roundCount: Repeat };
const GOAL_ICONS = { firstToEmptyHand: Hand, mostTricks: Layers };
const ROUND_GOALS = ['firstToEmptyHand', 'mostTricks'] as const;
/** For a limit that is switched on where the base game suggests no number. */
const INITIAL_LIMITS = { targetScore: 10, roundCount: 3 };
/** The buttons move a larger target in larger steps. */
const TARGET_STEPS = [
  { minValue: 300, step: 50 },
  { minValue: 30, step: 5 },
];

interface LimitFieldProps {
  editor: Editor;
  settingId: 'targetScore' | 'roundCount';
  description: string;
}

function LimitField({ editor, settingId, description }: LimitFieldProps): ReactNode {
  const { t } = useTranslation();
  const declaration = editor.declarations[settingId];
  const value = editor.settings[settingId];
  const label = t(`editor.win.${settingId}.label`);
  if (!declaration.isAvailable) {
    return (
      <UnavailableNote label={label} icon={LIMIT_ICONS[settingId]} reason={declaration.reason} />
    );
  }

  const baseValue = getInheritedSetting(editor.content.rules, settingId);
  const initialValue = Math.min(declaration.max, baseValue ?? INITIAL_LIMITS[settingId]);
  const step = TARGET_STEPS.find(({ minValue }) => (value ?? 0) > minValue)?.step;

  return (
    <>
      <ToggleRow
        icon={LIMIT_ICONS[settingId]}
        label={label}
        description={description}
        value={value !== null}
        onChange={(isOn) => editor.setSetting(settingId, isOn ? initialValue : null)}
      />
      {value !== null && (
        <View style={styles.stepper}>
          <Stepper
            label={t(`ruleDifferences.labels.${settingId}`)}
            value={value}
            bounds={{ ...declaration, step }}
            onChange={(limit) => editor.setSetting(settingId, limit)}
          />
        </View>
      )}
    </>
  );
}

function GoalField({ editor, goal }: { editor: Editor; goal: RoundGoal }): ReactNode {
  const { t } = useTranslation();
  const declaration = editor.declarations[goal];
  const label = t(`ruleDifferences.labels.${goal}`);
  if (!declaration.isAvailable) {
    return <UnavailableNote label={label} icon={GOAL_ICONS[goal]} reason={declaration.reason} />;
  }
  return (
    <ToggleRow
      icon={GOAL_ICONS[goal]}
      label={label}
      description={t(`editor.win.${goal}`)}
      value={editor.settings[goal]}
      onChange={(isOn) => editor.setSetting(goal, isOn)}
    />
  );
}

export function WinStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { game, settings } = editor;
  const { winCondition, options } = getBaseRules(editor.content.rules);
  const hasRoundGoal = ROUND_GOALS.some((goal) => settings[goal]);
  const hasEnding =
    settings.targetScore !== null ||
    settings.roundCount !== null ||
    game.customization.hasOwnEnding;
  const winningScore = hasRoundGoal ? 'highest' : winCondition.winningScore;

  return (
    <>
      {listCustomOptionIds(game).includes('matchLength') && (
        <ChoicePanel
          title={t('setup.matchLength')}
          options={game.optionValues.matchLength.map((value) => ({
            value,
            label: getMatchLengthLabel(game, value),
          }))}
          value={options.matchLength}
          onChange={(value) => editor.setOption('matchLength', value)}
        />
      )}
      <SettingPanel
        editor={editor}
        title={t('editor.win.ending')}
        settingIds={['targetScore', 'roundCount']}
        otherFields={['winCondition']}
      >
        <LimitField
          editor={editor}
          settingId="targetScore"
          description={t(`editor.win.targetScore.${winningScore}`)}
        />
        <LimitField
          editor={editor}
          settingId="roundCount"
          description={t('editor.win.roundCount.description')}
        />
        {hasRoundGoal && !hasEnding && <Hint>{t('editor.win.singleRound')}</Hint>}
      </SettingPanel>
      <Panel title={t('editor.win.scoring')}>
        {ROUND_GOALS.map((goal) => (
          <GoalField key={goal} editor={editor} goal={goal} />
        ))}
        <FieldErrors problems={editor.problems} fields={ROUND_GOALS} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center' },
});
