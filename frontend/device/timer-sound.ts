import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import once from 'lodash/once';
import { Vibration } from 'react-native';

const player = once(() => createAudioPlayer(require('@/assets/sounds/timer.wav')));

/** Rings once inside the app, which needs no permission. */
export async function ring() {
  Vibration.vibrate();
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  await player().seekTo(0);
  player().play();
}

export const silence = () => player().pause();
