import type { CosmeticDesign } from '@card-table/progression';
import type { TFunction } from 'i18next';

export function getCosmeticName(t: TFunction, cosmetic: CosmeticDesign): string {
  switch (cosmetic.type) {
    case 'back':
      return t(`collection.names.back.${cosmetic.designId}`);
    case 'face':
      return t(`collection.names.face.${cosmetic.designId}`);
    case 'mat':
      return t(`collection.names.mat.${cosmetic.designId}`);
  }
}
