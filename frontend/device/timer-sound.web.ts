import once from 'lodash/once';
import BEEP from '@/assets/sounds/timer-beep.json';

const audio = once(() => new AudioContext());
let volume: GainNode | undefined;
const resume = () => void audio().resume();

/** Browsers allow sound only after a gesture. After a reload there has been none, so the next one counts. */
export function unlockSound() {
  resume();
  for (const gesture of ['pointerup', 'keydown']) window.addEventListener(gesture, resume, true);
}

/** Synthesised, so that it needs no network. */
export async function ring() {
  const context = audio();
  // A blocked context would hold the beeps and play them at some later tap.
  if (context.state !== 'running') return;
  volume = new GainNode(context, { gain: BEEP.volume });
  volume.connect(context.destination);
  for (const offset of BEEP.startsSec) {
    const tone = new OscillatorNode(context, { frequency: BEEP.hertz });
    tone.connect(volume);
    tone.start(context.currentTime + offset);
    tone.stop(context.currentTime + offset + BEEP.lengthSec);
  }
}

export const silence = () => volume?.disconnect();
