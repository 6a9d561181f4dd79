import type { CallAudio, Stop } from './types';

const PERIOD_SECONDS = 3;
const NOTE_SECONDS = 0.45;

/** Plays the notes one after another, again and again. A page nobody has touched stays silent. */
function loop(frequencies: number[], volume: number): Stop {
  const audio = new AudioContext();
  const { sampleRate } = audio;
  const buffer = audio.createBuffer(1, PERIOD_SECONDS * sampleRate, sampleRate);
  const samples = buffer.getChannelData(0);
  const length = Math.floor(NOTE_SECONDS * sampleRate);
  frequencies.forEach((frequency, note) => {
    for (let index = 0; index < length; index++) {
      const swell = Math.sin((Math.PI * index) / length);
      const wave = Math.sin((2 * Math.PI * frequency * index) / sampleRate);
      samples[note * length + index] = volume * swell * wave;
    }
  });
  const source = new AudioBufferSourceNode(audio, { buffer, loop: true });
  source.connect(audio.destination);
  source.start();
  return () => void audio.close();
}

/** A browser routes a call's audio and keeps the screen on by itself. */
export const callAudio: CallAudio = {
  hasEarpiece: false,
  ring: () => loop([659, 880, 659, 880], 0.3),
  ringBack: () => loop([425, 425], 0.1),
  hold: () => () => undefined,
  setSpeaker: () => undefined,
};
