import { MAX_HOUSE_RULE_SETS_PER_GAME } from '@card-table/protocol';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createUuid } from '../../api/createUuid';
import { useServices } from '../../services';
import { createHouseRuleSet } from '../../state';
import { Button, showToast, Text } from '../../ui';
import { SetSheet } from './SetSheet';
import type { SetupState } from './useSetup';

export function SaveSetButton({ state }: { state: SetupState }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isNaming, setIsNaming] = useState(false);
  const { game, setup, savedSets } = state;

  function saveSet(name: string): void {
    const overrides = setup.houseRules;
    createHouseRuleSet({ id: createUuid(services), gameId: game.id, name, overrides });
    showToast({ message: t('setup.savedSets.saved', { name }), tone: 'success' });
  }

  if (savedSets.length >= MAX_HOUSE_RULE_SETS_PER_GAME) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('setup.savedSets.limit', { max: MAX_HOUSE_RULE_SETS_PER_GAME })}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t('setup.savedSets.save')}
        variant="secondary"
        icon={BookmarkPlus}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <SetSheet
          title={t('setup.savedSets.save')}
          game={game}
          options={setup.houseRules}
          otherSets={savedSets}
          onSave={saveSet}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
