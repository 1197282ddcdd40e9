import type { Cosmetic } from '@card-table/progression';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CosmeticPreview } from '../collection/CosmeticPreview';
import { CosmeticSheet } from '../collection/CosmeticSheet';
import { getCosmeticName } from '../collection/cosmeticText';
import { useDesigns } from '../collection/useDesigns';
import { UNLOCK_PICTURE_SIZE, UnlockTile } from './UnlockTile';

interface CosmeticUnlockProps {
  cosmetic: Cosmetic;
  caption: string;
}

/** Opens the cosmetic's sheet, so that the player can equip it without leaving the screen. */
export function CosmeticUnlock({ cosmetic, caption }: CosmeticUnlockProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isEquipped = useDesigns()[cosmetic.type] === cosmetic.designId;
  return (
    <>
      <UnlockTile
        picture={<CosmeticPreview cosmeticId={cosmetic.id} size={UNLOCK_PICTURE_SIZE} />}
        caption={isEquipped ? t('collection.statuses.equipped') : caption}
        name={getCosmeticName(t, cosmetic)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CosmeticSheet cosmetic={cosmetic} onClose={() => setIsOpen(false)} />}
    </>
  );
}
