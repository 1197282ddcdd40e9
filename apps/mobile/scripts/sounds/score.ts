export interface Bar {
  bass: string;
  chord: string;
  /** One note for each eighth of the bar. A dot sustains the previous note, or rests. */
  melody: string;
  /** The chord is struck once and left to decay. */
  endsPhrase?: boolean;
}

/** In C major, the key of the sound effects, so that an effect never clashes with the music. */
export const SCORE: Bar[] = [
  { bass: 'C3', chord: 'G3 B3 D4 E4', melody: '. . . G4 B4 . D5 .' },
  { bass: 'A2', chord: 'E3 G3 C4 E4', melody: 'B4 . . . . . G4 .' },
  { bass: 'D2', chord: 'F3 A3 C4 E4', melody: 'A4 . . . . F4 A4 C5' },
  { bass: 'G2', chord: 'F3 A3 B3 E4', melody: 'B4 . . . . . . .' },
  { bass: 'E2', chord: 'E3 G3 B3 D4', melody: '. . . G4 B4 . E5 .' },
  { bass: 'A2', chord: 'E3 G3 C4 E4', melody: 'D5 . . C5 . . B4 .' },
  { bass: 'F2', chord: 'F3 A3 C4 E4', melody: 'A4 . . . C5 . . A4' },
  { bass: 'G2', chord: 'F3 A3 C4 D4', melody: 'G4 . . . . . . .', endsPhrase: true },

  { bass: 'F2', chord: 'F3 A3 C4 E4', melody: '. . . A4 C5 . E5 .' },
  { bass: 'Bb2', chord: 'F3 Ab3 C4 D4', melody: 'D5 . . . . C5 . .' },
  { bass: 'E2', chord: 'E3 G3 B3 D4', melody: 'B4 . . . . G4 B4 D5' },
  { bass: 'A2', chord: 'E3 G3 C#4 E4', melody: 'C#5 . . . E5 . . .' },
  { bass: 'D2', chord: 'F3 A3 C4 F4', melody: 'F5 . . E5 . . D5 .' },
  { bass: 'E2', chord: 'E3 G3 B3 D4', melody: 'B4 . . . . . G4 .' },
  { bass: 'F2', chord: 'F3 A3 C4 E4', melody: 'A4 . . C5 . . G4 .' },
  { bass: 'G2', chord: 'F3 A3 C4 D4', melody: 'A4 . . . . . . .', endsPhrase: true },
];
