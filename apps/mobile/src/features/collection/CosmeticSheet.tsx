import { isCosmeticOwned, type Cosmetic } from '@card-table/progression';
import type { EquippedCosmetics } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { equipCosmetics } from '../../state/collection';
import { Button, Sheet, spacing, Text, useWindowLayout } from '../../ui';
import { openShop } from '../shop/shopNavigation';
import { getCosmeticStatus, type CosmeticStatus } from './cosmeticStatus';
import { getCosmeticName } from './cosmeticText';
import { LargePreview } from './LargePreview';
import { SourcePanel } from './SourcePanel';
import { useCosmeticAccess, useDesigns } from './useDesigns';

interface CosmeticSheetProps {
  cosmetic: Cosmetic;
  onClose: () => void;
}

function ActionButton({
  cosmetic: { type, designId },
  status,
  onClose,
}: CosmeticSheetProps & { status: CosmeticStatus }): ReactNode {
  const { t } = useTranslation();

  function handleUnlock(): void {
    onClose();
    openShop();
  }

  function handleEquip(changes: Partial<EquippedCosmetics>): void {
    onClose();
    equipCosmetics(changes);
  }

  if (status === 'locked') {
    return <Button icon={Crown} label={t('collection.unlock')} onPress={handleUnlock} />;
  }
  if (status !== 'equipped') {
    return (
      <Button label={t('collection.equip')} onPress={() => handleEquip({ [type]: designId })} />
    );
  }
  if (type === 'mat') {
    return (
      <Button
        variant="secondary"
        label={t('collection.unequip')}
        onPress={() => handleEquip({ mat: null })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon={Check}
      iconColor="success"
      label={t('collection.statuses.equipped')}
      onPress={onClose}
    />
  );
}

export function CosmeticSheet({ cosmetic, onClose }: CosmeticSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const access = useCosmeticAccess();
  const status = getCosmeticStatus(cosmetic, useDesigns(), access);
  const isOwned = isCosmeticOwned(cosmetic, access.earnedIds);

  return (
    <Sheet
      isVisible
      title={getCosmeticName(t, cosmetic)}
      subtitle={t('collection.subtitle', {
        type: t(`collection.type.${cosmetic.type}`),
        rarity: t(`collection.rarities.${cosmetic.rarity}`),
      })}
      onClose={onClose}
      footer={<ActionButton cosmetic={cosmetic} status={status} onClose={onClose} />}
    >
      <View style={[styles.stack, isShort && styles.row]}>
        <View style={isShort && styles.column}>
          <LargePreview cosmetic={cosmetic} />
        </View>
        <View style={[styles.stack, isShort && styles.column]}>
          <SourcePanel source={cosmetic.source} isOwned={isOwned} />
          {access.hasPass && !isOwned && (
            <Text variant="caption" color="accent" align="center">
              {t('collection.passOnly')}
            </Text>
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
