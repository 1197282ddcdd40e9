import { WaveFile } from 'wavefile';

import type { Asset } from '../asset';
import { createNoise, createTone, mixVoices, SAMPLE_RATE, type Voice } from './synthesis';

const MAX_16_BIT_SAMPLE = 32_767;
const DEAL_FLICK_COUNT = 11;
const DEAL_FLICK_INTERVAL_SECONDS = 0.065;

function createMelody(notes: string[], intervalSeconds: number, ringSeconds: number): Voice[] {
  return notes.map((note, index) =>
    createTone({
      note,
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
    createTone({ note: 'A2', startSeconds: 0.006, durationSeconds: 0.09, gain: 0.25 }),
  ],
  cardSelect: [
    createNoise({ durationSeconds: 0.05, attackSeconds: 0.004, centerHertz: 3400, gain: 0.3 }),
  ],
  trickSweep: [
    createNoise({ durationSeconds: 0.5, attackSeconds: 0.11, centerHertz: 1200, gain: 0.45 }),
  ],
  yourTurn: createMelody(['G5', 'C6'], 0.1, 0.7),
  timerWarning: createMelody(['A5', 'A5', 'A5'], 0.16, 0.18),
  rejection: createMelody(['A3', 'F3'], 0.09, 0.3),
  win: createMelody(['C5', 'E5', 'G5', 'C6', 'G5', 'E6'], 0.11, 1.4),
};

function encodeWav(samples: Float32Array): Buffer {
  const wavFile = new WaveFile();
  const integerSamples = Array.from(samples, (sample) => Math.round(sample * MAX_16_BIT_SAMPLE));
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
