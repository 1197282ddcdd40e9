import { getBaseRules, type OptionValue } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../../i18n';
import { Panel } from '../../../ui';
import { listHouseRules } from '../../game/describeHouseRules';
import { HouseRuleControl } from '../../setup/HouseRuleControl';
import { FieldErrors } from '../controls/Notes';
import type { Editor } from '../useEditor';
import { UnavailableStep } from './UnavailableStep';

/** Stores only the options that differ from the default, so that equal rules have equal hashes. */
export function setOption(editor: Editor, optionId: string, value: OptionValue): void {
  const { rules } = editor.content;
  const defaults = editor.game.defaultRules.options;
  const entries = Object.entries({ ...rules.options, [optionId]: value });
  const changedEntries = entries.filter(([id, optionValue]) => optionValue !== defaults[id]);
  editor.setRules({ ...rules, options: Object.fromEntries(changedEntries) });
}

export function OptionsStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const base = getGameText(editor.game.id).name;
  const houseRules = listHouseRules(editor.game);
  const { options } = getBaseRules(editor.content.rules);
  if (houseRules.length === 0) {
    return <UnavailableStep editor={editor} message={t('editor.options.none', { base })} />;
  }

  return (
    <Panel title={t('editor.options.title', { base })}>
      <FieldErrors problems={editor.problems} fields={['options']} />
      {houseRules.map((rule) => (
        <HouseRuleControl
          key={rule.id}
          rule={rule}
          value={options[rule.id]}
          onChange={(value) => setOption(editor, rule.id, value)}
        />
      ))}
    </Panel>
  );
}
