import { WaveFile } from 'wavefile';

import type { Asset } from '../asset';
import { createNoise, createTone, mixVoices, SAMPLE_RATE, type Voice } from './synthesis';

const MAX_16_BIT_SAMPLE = 32_767;
const DEAL_FLICK_COUNT = 11;
const DEAL_FLICK_INTERVAL_SECONDS = 0.065;

const NOTES = { A2: 45, F3: 53, A3: 57, C5: 72, E5: 76, G5: 79, A5: 81, C6: 84, E6: 88 };

function createMelody(midiNotes: number[], intervalSeconds: number, ringSeconds: number): Voice[] {
  return midiNotes.map((midiNote, index) =>
    createTone({
      midiNote,
      startSeconds: index * intervalSeconds,
      durationSeconds: ringSeconds,
      gain: 0.2,
    }),
  );
}

const SOUND_VOICES = {
  deal: Array.from({ length: DEAL_FLICK_COUNT }, (_, index) =>
    createNoise({
      startSeconds: index * DEAL_FLICK_INTERVAL_SECONDS,
      durationSeconds: 0.09,
      attackSeconds: 0.012,
      centerHertz: index % 2 === 0 ? 2400 : 3000,
      gain: 0.4,
    }),
  ),
  cardPlay: [
    createNoise({ durationSeconds: 0.12, attackSeconds: 0.008, centerHertz: 1700, gain: 0.8 }),
    createTone({ midiNote: NOTES.A2, startSeconds: 0.006, durationSeconds: 0.09, gain: 0.25 }),
  ],
  cardSelect: [
    createNoise({ durationSeconds: 0.05, attackSeconds: 0.004, centerHertz: 3400, gain: 0.3 }),
  ],
  trickSweep: [
    createNoise({ durationSeconds: 0.5, attackSeconds: 0.11, centerHertz: 1200, gain: 0.45 }),
  ],
  yourTurn: createMelody([NOTES.G5, NOTES.C6], 0.1, 0.7),
  timerWarning: createMelody([NOTES.A5, NOTES.A5, NOTES.A5], 0.16, 0.18),
  rejection: createMelody([NOTES.A3, NOTES.F3], 0.09, 0.3),
  win: createMelody([NOTES.C5, NOTES.E5, NOTES.G5, NOTES.C6, NOTES.G5, NOTES.E6], 0.11, 1.4),
};

function encodeWav(samples: number[]): Buffer {
  const wavFile = new WaveFile();
  const integerSamples = samples.map((sample) => Math.round(sample * MAX_16_BIT_SAMPLE));
  wavFile.fromScratch(1, SAMPLE_RATE, '16', integerSamples);
  return Buffer.from(wavFile.toBuffer());
}

export function listSoundEffects(): Asset[] {
  return Object.entries(SOUND_VOICES).map(([name, voices]) => ({
    name,
    extension: 'wav',
    render: () => Promise.resolve(encodeWav(mixVoices(voices))),
  }));
}
