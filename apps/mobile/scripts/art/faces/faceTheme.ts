import type { SuitDesign } from '../suits';

export type CourtRank = 'J' | 'N' | 'Q' | 'K';

/** What a face design draws. The left 36 units of the top half stay clear for the index. */
export interface FaceTheme {
  /** Drawn under everything else, on the paper's colour. */
  paper: string;
  drawPip: (suit: SuitDesign) => string;
  drawCourt: (rank: CourtRank, suit: SuitDesign) => string;
  /** Draws the picture of a Tarot trump or of a joker. */
  drawPicture: (iconName: string, color: string) => string;
}
