// The art scripts also read this file, so it imports nothing from React Native.
import type { CardFaceId } from '@card-table/protocol';

import { cardColors } from '../tokens';

export type FacePalette = Record<keyof typeof cardColors, string>;

export const FACE_PALETTES: Record<CardFaceId, FacePalette> = {
  classic: cardColors,
  modern: {
    paper: '#F5F8FC',
    red: '#D61F3C',
    black: '#20263A',
    blue: '#1560DB',
    green: '#0A7D55',
    swords: '#1F5CB0',
    coins: '#9E6200',
    batons: '#1C7A45',
    trumpPaper: '#EFEBFF',
    trump: '#5630C4',
    oudler: '#B87400',
  },
  heritage: {
    paper: '#F6E8C8',
    red: '#A3261E',
    black: '#2F2219',
    blue: '#1F4F8F',
    green: '#28622F',
    swords: '#274B73',
    coins: '#855208',
    batons: '#35602B',
    trumpPaper: '#EFDDC4',
    trump: '#57285F',
    oudler: '#8F5A08',
  },
  midnight: {
    paper: '#151A2E',
    red: '#FF7482',
    black: '#F5EFDC',
    blue: '#7DB9FF',
    green: '#66DDA0',
    swords: '#8FBEF5',
    coins: '#F2C661',
    batons: '#7FD68F',
    trumpPaper: '#2A1B4A',
    trump: '#D2B8FF',
    oudler: '#F2C661',
  },
};

/** The palette entry that prints each suit design. */
export const SUIT_INKS = {
  spades: 'black',
  hearts: 'red',
  diamonds: 'red',
  clubs: 'black',
  blueDiamonds: 'blue',
  greenClubs: 'green',
  swords: 'swords',
  cups: 'red',
  coins: 'coins',
  batons: 'batons',
} as const;

export type SuitDesignId = keyof typeof SUIT_INKS;
