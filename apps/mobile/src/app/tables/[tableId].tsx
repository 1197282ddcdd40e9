import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OnlineTableScreen } from '../../features/online/OnlineTableScreen';

export { OnlineCrashScreen as ErrorBoundary } from '../../features/fallback/MatchCrashScreen';

export default function TableRoute(): ReactNode {
  const { tableId } = useLocalSearchParams<{ tableId: string }>();
  return <OnlineTableScreen key={tableId} tableId={tableId} />;
}
