import { getBaseRules, getUnavailableOptions } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../../i18n';
import { Panel } from '../../../ui';
import { listHouseRules } from '../../game/describeHouseRules';
import { HouseRuleControl } from '../../setup/HouseRuleControl';
import { FieldErrors, UnavailableNote } from '../controls/Notes';
import type { Editor } from '../useEditor';
import { UnavailableStep } from './UnavailableStep';

export function OptionsStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const base = getGameText(editor.game.id).name;
  const houseRules = listHouseRules(editor.game);
  const { options } = getBaseRules(editor.content.rules);
  const unavailableOptions = getUnavailableOptions(editor.content.rules);
  if (houseRules.length === 0) {
    return <UnavailableStep editor={editor} message={t('editor.options.none', { base })} />;
  }

  return (
    <Panel title={t('editor.options.title', { base })}>
      <FieldErrors problems={editor.problems} fields={['options']} />
      {houseRules.map((rule) => {
        const reason = unavailableOptions[rule.id];
        if (reason) return <UnavailableNote key={rule.id} label={rule.label} reason={reason} />;
        return (
          <HouseRuleControl
            key={rule.id}
            rule={rule}
            value={options[rule.id]}
            onChange={(value) => editor.setOption(rule.id, value)}
          />
        );
      })}
    </Panel>
  );
}
