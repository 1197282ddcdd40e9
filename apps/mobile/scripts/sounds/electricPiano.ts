import { getNoteHertz, type Voice, type VoiceOptions } from './synthesis';

const ATTACK_SECONDS = 0.012;
const DECAY_SECONDS = 1.7;
const RELEASE_SECONDS = 0.35;
/** The modulation index sets the brightness, which is highest just after the key is struck. */
const SUSTAINED_MODULATION_INDEX = 0.55;
const STRIKE_MODULATION_INDEX = 0.9;
const STRIKE_DECAY_SECONDS = 0.25;

/** Rises from 0 to 1 as `progress` does, with no corner that would click. */
export function getFadeGain(progress: number): number {
  return progress >= 1 ? 1 : Math.sin((Math.PI / 2) * progress) ** 2;
}

/** A note of a two-operator FM piano. `durationSeconds` is how long the key is held. */
export function createPianoNote(options: Required<VoiceOptions> & { note: string }): Voice {
  const { startSeconds, gain, note } = options;
  const durationSeconds = options.durationSeconds + RELEASE_SECONDS;
  const radiansPerSecond = 2 * Math.PI * getNoteHertz(note);

  function getSample(seconds: number): number {
    const attack = getFadeGain(seconds / ATTACK_SECONDS);
    const decay = Math.exp(-seconds / DECAY_SECONDS);
    const release = getFadeGain((durationSeconds - seconds) / RELEASE_SECONDS);
    const strike = STRIKE_MODULATION_INDEX * Math.exp(-seconds / STRIKE_DECAY_SECONDS);
    const phase = radiansPerSecond * seconds;
    const modulation = (SUSTAINED_MODULATION_INDEX + strike) * Math.sin(phase);
    return gain * attack * decay * release * Math.sin(phase + modulation);
  }

  return { startSeconds, durationSeconds, getSample };
}
