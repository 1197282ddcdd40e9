import { createMp3Encoder } from 'wasm-media-encoders';

import type { Asset } from '../asset';
import { createPianoNote, getFadeGain } from './electricPiano';
import { addReverb } from './reverb';
import { SCORE, type Bar } from './score';
import { mixVoices, SAMPLE_RATE, type Voice } from './synthesis';

const BEATS_PER_MINUTE = 64;
const BEAT_SECONDS = 60 / BEATS_PER_MINUTE;
const BAR_SECONDS = 4 * BEAT_SECONDS;
const LOOP_SECONDS = SCORE.length * BAR_SECONDS;
/** The fraction of a beat at which its second eighth falls. */
const SWING_RATIO = 0.58;
const CHORD_ROLL_SECONDS = 0.035;
const CHORD_REPEAT_EIGHTH_INDEX = 5;
const GAINS = { bass: 0.03, chord: 0.014, repeatedChord: 0.007, melody: 0.028, offBeat: 0.021 };
const CHANNEL_DELAY_SAMPLES = [0, 46];
const FADE_OUT_SECONDS = 0.6;

function getEighthSeconds(eighthIndex: number): number {
  return (Math.floor(eighthIndex / 2) + (eighthIndex % 2) * SWING_RATIO) * BEAT_SECONDS;
}

function createRolledChord(notes: string[], firstSeconds: number, gain: number): Voice[] {
  return notes.map((note, index) => {
    const startSeconds = firstSeconds + index * CHORD_ROLL_SECONDS;
    const durationSeconds = BAR_SECONDS - startSeconds;
    return createPianoNote({ note, startSeconds, durationSeconds, gain });
  });
}

function createMelody(melody: string): Voice[] {
  const onsets = melody
    .split(' ')
    .map((note, eighthIndex) => ({
      note,
      startSeconds: getEighthSeconds(eighthIndex),
      gain: eighthIndex % 2 === 0 ? GAINS.melody : GAINS.offBeat,
    }))
    .filter(({ note }) => note !== '.');
  return onsets.map((onset, index) => {
    const endSeconds = onsets[index + 1]?.startSeconds ?? BAR_SECONDS;
    return createPianoNote({ ...onset, durationSeconds: endSeconds - onset.startSeconds });
  });
}

function createBar({ bass, chord, melody, endsPhrase }: Bar, barIndex: number): Voice[] {
  const chordNotes = chord.split(' ');
  const repeatedNotes = endsPhrase ? [] : chordNotes.slice(1);
  const repeatSeconds = getEighthSeconds(CHORD_REPEAT_EIGHTH_INDEX);
  const voices = [
    ...createRolledChord([bass], 0, GAINS.bass),
    ...createRolledChord(chordNotes, CHORD_ROLL_SECONDS, GAINS.chord),
    ...createRolledChord(repeatedNotes, repeatSeconds, GAINS.repeatedChord),
    ...createMelody(melody),
  ];
  const barStartSeconds = barIndex * BAR_SECONDS;
  return voices.map((voice) => ({ ...voice, startSeconds: barStartSeconds + voice.startSeconds }));
}

/**
 * An MP3 decodes with some silence at each end, so the last chord fades to nothing: the seam then
 * sounds like the rest between two phrases, however a player joins the ends.
 */
function fadeOut(samples: Float32Array): Float32Array {
  const fadeSampleCount = FADE_OUT_SECONDS * SAMPLE_RATE;
  return samples.map(
    (sample, index) => sample * getFadeGain((samples.length - index) / fadeSampleCount),
  );
}

async function encodeMp3(channels: Float32Array[]): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  // The encoder writes no seek table, so only a constant bitrate gives a player the duration.
  encoder.configure({
    channels: 2,
    sampleRate: SAMPLE_RATE,
    bitrate: 64,
    outputSampleRate: 32_000,
  });
  // Each call returns a view of the encoder's memory, which the next call overwrites.
  const frames = Buffer.from(encoder.encode(channels));
  return Buffer.concat([frames, encoder.finalize()]);
}

function renderLoop(): Promise<Buffer> {
  const drySamples = mixVoices(SCORE.flatMap(createBar), LOOP_SECONDS);
  return encodeMp3(CHANNEL_DELAY_SAMPLES.map((delay) => fadeOut(addReverb(drySamples, delay))));
}

export function listMusic(): Asset[] {
  return [{ name: 'cardRoom', extension: 'mp3', render: renderLoop }];
}
