export const SAMPLE_RATE = 44_100;

/** One voice of a sound: a function from the seconds since its start to an amplitude. */
export interface Voice {
  startSeconds: number;
  durationSeconds: number;
  getSample: (seconds: number) => number;
}

const CONCERT_A_HERTZ = 440;
const CONCERT_A_MIDI_NOTE = 69;
const SEMITONES_PER_OCTAVE = 12;
const TONE_ATTACK_SECONDS = 0.004;
/** The envelope ends at e^-7, which is inaudible, so a voice stops without a click. */
const DECAY_EXPONENT = 7;

/** Approximates a marimba bar: higher partials are quieter and decay faster. */
const PARTIALS = [
  { ratio: 1, gain: 1 },
  { ratio: 2, gain: 0.22 },
  { ratio: 4, gain: 0.1 },
];

function getEnvelope(seconds: number, attackSeconds: number, durationSeconds: number): number {
  if (seconds < attackSeconds) return seconds / attackSeconds;
  const progress = (seconds - attackSeconds) / (durationSeconds - attackSeconds);
  return Math.exp(-DECAY_EXPONENT * progress);
}

interface VoiceOptions {
  startSeconds?: number;
  durationSeconds: number;
  gain: number;
}

export function createTone(options: VoiceOptions & { midiNote: number }): Voice {
  const { startSeconds = 0, durationSeconds, gain, midiNote } = options;
  const hertz = CONCERT_A_HERTZ * 2 ** ((midiNote - CONCERT_A_MIDI_NOTE) / SEMITONES_PER_OCTAVE);

  function getSample(seconds: number): number {
    let sample = 0;
    for (const partial of PARTIALS) {
      const envelope = getEnvelope(seconds, TONE_ATTACK_SECONDS, durationSeconds / partial.ratio);
      sample += partial.gain * envelope * Math.sin(2 * Math.PI * hertz * partial.ratio * seconds);
    }
    return gain * sample;
  }

  return { startSeconds, durationSeconds, getSample };
}

/** Band-passed noise, which sounds like paper sliding on felt. */
export function createNoise(
  options: VoiceOptions & { centerHertz: number; attackSeconds: number },
): Voice {
  const { startSeconds = 0, durationSeconds, gain, centerHertz, attackSeconds } = options;
  // Chamberlin state-variable filter with unit damping.
  const coefficient = 2 * Math.sin((Math.PI * centerHertz) / SAMPLE_RATE);
  let lowPass = 0;
  let bandPass = 0;

  function getSample(seconds: number): number {
    const whiteNoise = 2 * Math.random() - 1;
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (whiteNoise - lowPass - bandPass);
    return gain * bandPass * getEnvelope(seconds, attackSeconds, durationSeconds);
  }

  return { startSeconds, durationSeconds, getSample };
}

/** Sums `voices` into samples between -1 and 1. */
export function mixVoices(voices: Voice[]): number[] {
  const endSeconds = Math.max(...voices.map((voice) => voice.startSeconds + voice.durationSeconds));
  return Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE) }, (_, sampleIndex) => {
    let sample = 0;
    for (const voice of voices) {
      const seconds = sampleIndex / SAMPLE_RATE - voice.startSeconds;
      if (seconds >= 0 && seconds < voice.durationSeconds) sample += voice.getSample(seconds);
    }
    return Math.tanh(sample);
  });
}
