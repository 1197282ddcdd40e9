import {
  dropUnusedInvalidValues,
  getGame,
  getRuleSettings,
  getSettingDeclarations,
  resolveCustomRules,
  setOption,
  setOverride,
  type CustomRules,
  type Game,
  type OptionValue,
  type RuleOverrides,
  type Rules,
  type RuleSettings,
  type SettingDeclarations,
  type SettingId,
} from '@card-table/engine';
import type { CustomGameContent, GameText } from '@card-table/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../ui';
import { keepWorkingCopy } from '../myGames/libraryActions';
import type { MyGame } from '../myGames/myGame';
import { useMyGame } from '../myGames/useMyGames';
import { listProblems, type Problem } from './listProblems';

export interface Editor {
  id: string;
  /** The base game. */
  game: Game;
  content: CustomGameContent;
  /** Null for a new game that the author has not changed. */
  myGame: MyGame | null;
  /** `content` equals the saved game. */
  isSaved: boolean;
  settings: RuleSettings;
  declarations: SettingDeclarations;
  /** Null while the rules have an error. */
  rules: Rules | null;
  problems: Problem[];
  setRules: (rules: CustomRules) => void;
  setSetting: <Id extends SettingId>(settingId: Id, value: RuleOverrides[Id]) => void;
  setOption: (optionId: string, value: OptionValue) => void;
  setText: (changes: Partial<GameText>) => void;
}

/** Edits game `id`. Every change goes straight to its working copy, which the device stores. */
export function useEditor(id: string, initialContent: CustomGameContent): Editor {
  const { t } = useTranslation();
  const { triggerHaptic } = useFeedback();
  const myGame = useMyGame(id);
  const storedContent = (myGame?.workingCopy ?? myGame)?.content ?? initialContent;
  const storedRules = storedContent.rules;
  const customRules = useMemo(() => dropUnusedInvalidValues(storedRules), [storedRules]);
  const content = { ...storedContent, rules: customRules };
  const resolution = resolveCustomRules(customRules);

  function setRules(rules: CustomRules): void {
    triggerHaptic('selection');
    keepWorkingCopy(id, { ...content, rules });
  }

  return {
    id,
    game: getGame(customRules.baseGameId),
    content,
    myGame,
    isSaved: myGame?.workingCopy === null,
    settings: getRuleSettings(customRules),
    declarations: getSettingDeclarations(customRules),
    rules: resolution.isValid ? resolution.rules : null,
    problems: listProblems(t, resolution.isValid ? [] : resolution.errors, content),
    setRules,
    setSetting: (settingId, value) => setRules(setOverride(customRules, settingId, value)),
    setOption: (optionId, value) => setRules(setOption(customRules, optionId, value)),
    setText: (changes) => keepWorkingCopy(id, { ...content, ...changes }),
  };
}
