import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PurchaseScreen } from '../../features/shop/PurchaseScreen';
import { navigateBack } from '../../ui';

export default function PurchaseRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <PurchaseScreen key={itemId} itemId={itemId} onUnlocked={navigateBack} />;
}
