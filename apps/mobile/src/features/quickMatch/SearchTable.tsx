import { createRange, HIDDEN_CARD, repeatItem, type Game } from '@card-table/engine';
import type { QuickMatchGroup } from '@card-table/protocol';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Avatar, CardFan, colors, getSizeClass, radii, useWindowLayout } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';
import { getSeatPosition } from '../setup/SeatPreview';
import { CountdownRing } from './CountdownRing';

const SIZES = {
  compact: { diameter: 148, seatSize: 44, cardWidth: 40 },
  phone: { diameter: 248, seatSize: 60, cardWidth: 64 },
  tablet: { diameter: 360, seatSize: 88, cardWidth: 96 },
};
const FAN_CARD_COUNT = 3;
const HIDDEN_CARDS = repeatItem(HIDDEN_CARD, FAN_CARD_COUNT);

interface SearchTableProps {
  game: Game | null;
  group: QuickMatchGroup | null;
}

/** Pictures the group as it fills. The screen's text says the same for screen readers. */
export function SearchTable({ game, group }: SearchTableProps): ReactNode {
  const { avatarId } = useSnapshot(profile);
  const { diameter, seatSize, cardWidth } = SIZES[getSizeClass(useWindowLayout())];
  const avatarIds = [avatarId, ...(group?.otherAvatarIds ?? [])];
  const seatCount = group?.seatCount ?? avatarIds.length;
  const margin = seatSize / 2;
  const seatStyle = { width: seatSize, height: seatSize, marginLeft: -margin, marginTop: -margin };

  return (
    <MatPanel aria-hidden matId={game?.catalog.mat}>
      <View style={[styles.table, { width: diameter, height: diameter, margin }]}>
        <CountdownRing diameter={diameter} remainingMs={group?.remainingMs} />
        <CardFan
          cards={game?.catalog.coverCards.slice(-FAN_CARD_COUNT) ?? HIDDEN_CARDS}
          cardWidth={cardWidth}
          deckStyle={game?.catalog.deckStyle}
          stepRatio={0.45}
          stepDegrees={10}
        />
        {createRange(seatCount).map((seatIndex) => {
          const seatAvatarId = avatarIds[seatIndex];
          const position = getSeatPosition(seatIndex, seatCount);
          return (
            <View
              key={seatIndex}
              style={[styles.seat, seatStyle, position, !seatAvatarId && styles.emptySeat]}
            >
              {seatAvatarId ? (
                <Avatar avatarId={seatAvatarId} size={seatSize} />
              ) : (
                <User size={seatSize / 2} color={colors.textMuted} strokeWidth={1.5} />
              )}
            </View>
          );
        })}
      </View>
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  table: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  seat: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  emptySeat: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
});
