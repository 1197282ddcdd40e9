import type { Game } from '@card-table/engine';
import type { HouseRuleSet } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deleteHouseRuleSet, renameHouseRuleSet } from '../../state';
import { colors, IconButton, Panel, radii, sizes, spacing, Text, Touchable } from '../../ui';
import { getMatchLengthLabel, listChangedRules } from '../game/describeHouseRules';
import { SetSheet } from './SetSheet';
import type { SetupState } from './useSetup';

function summarizeSet(t: TFunction, game: Game, { overrides }: HouseRuleSet): string {
  const matchLength = overrides.matchLength ?? game.defaultRules.options.matchLength;
  const ruleLabels = listChangedRules(t, game, overrides).map(({ label }) => label);
  return [getMatchLengthLabel(game, matchLength), ...ruleLabels].join(' · ');
}

interface SetRowProps {
  state: SetupState;
  set: HouseRuleSet;
  onEdit: () => void;
}

function SetRow({ state, set, onEdit }: SetRowProps): ReactNode {
  const { t } = useTranslation();
  const isApplied = set.id === state.appliedSet?.id;
  const summary = summarizeSet(t, state.game, set);
  const Icon = isApplied ? BookmarkCheck : Bookmark;

  return (
    <View style={[styles.row, isApplied && styles.applied]}>
      <Touchable
        role="radio"
        aria-checked={isApplied}
        accessibilityLabel={set.name}
        accessibilityHint={summary}
        onPress={() => state.updateSetup({ houseRules: set.overrides })}
        style={styles.choice}
      >
        <Icon size={sizes.icon} color={isApplied ? colors.accent : colors.textMuted} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{set.name}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {summary}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        variant="plain"
        color="textMuted"
        accessibilityLabel={t('setup.savedSets.edit', { name: set.name })}
        onPress={onEdit}
      />
    </View>
  );
}

export function SavedSetsPanel({ state }: { state: SetupState }): ReactNode {
  const { t } = useTranslation();
  const [editedSetId, setEditedSetId] = useState<string | null>(null);
  const { game, savedSets } = state;
  const editedSet = savedSets.find((set) => set.id === editedSetId);
  if (savedSets.length === 0) return null;

  return (
    <Panel title={t('setup.savedSets.title')}>
      <View role="radiogroup" accessibilityLabel={t('setup.savedSets.title')} style={styles.list}>
        {savedSets.map((set) => (
          <SetRow key={set.id} state={state} set={set} onEdit={() => setEditedSetId(set.id)} />
        ))}
      </View>
      {editedSet && (
        <SetSheet
          title={t('setup.savedSets.editTitle')}
          game={game}
          options={editedSet.overrides}
          initialName={editedSet.name}
          otherSets={savedSets.filter((set) => set.id !== editedSet.id)}
          onSave={(name) => renameHouseRuleSet(editedSet.id, name)}
          onDelete={() => deleteHouseRuleSet(editedSet.id)}
          onClose={() => setEditedSetId(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  applied: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  labels: { flex: 1 },
});
