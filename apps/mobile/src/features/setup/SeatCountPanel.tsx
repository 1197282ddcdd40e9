import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, SegmentedControl } from '../../ui';
import { sortSeatCounts } from '../catalog/seatCounts';
import { PassNote, useEntitlements } from '../shop';
import type { SetupState } from './useSetup';

/** Also shows the counts above the player's limit. `useSetup` caps a choice of one. */
export function SeatCountPanel({ setup, seatCounts, updateSetup }: SetupState): ReactNode {
  const { t } = useTranslation();
  const { seatLimit } = useEntitlements();
  const isPassTheLimit = Math.max(...seatCounts) > seatLimit;
  if (seatCounts.length === 1 && !isPassTheLimit) return null;

  return (
    <Panel title={t('setup.seatCount')}>
      <SegmentedControl
        accessibilityLabel={t('setup.seatCount')}
        options={sortSeatCounts(seatCounts).map((count) => ({
          value: count,
          label: String(count),
          accessibilityLabel: t('setup.seatCountChoice', { count }),
        }))}
        value={setup.seatCount}
        onChange={(seatCount) => updateSetup({ seatCount })}
      />
      {isPassTheLimit && <PassNote message={t('shop.pass.seatNote', { count: seatLimit })} />}
    </Panel>
  );
}
