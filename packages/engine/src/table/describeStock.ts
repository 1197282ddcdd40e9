import { STOCK_ZONE } from '../round/zones';
import type { StackArea } from './tableDescription';

export const STOCK_AREA: StackArea = { kind: 'stack', zoneId: STOCK_ZONE, showsCount: true };

/** A stock whose face-up bottom card shows the trump. */
export const TRUMP_STOCK_AREA: StackArea = { ...STOCK_AREA, showsBottomCard: true };
