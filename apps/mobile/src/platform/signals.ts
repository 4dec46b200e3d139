import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import { type Signal, SOUNDS } from './sounds.ts';

const players: Partial<Record<Signal, AudioPlayer>> = {};

async function play(signal: Signal): Promise<void> {
  // A verdict must be heard with the ringer off, and must not stop the wheelhouse's radio.
  if (!players[signal]) await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  players[signal] ??= createAudioPlayer(SOUNDS[signal]);
  await players[signal].seekTo(0);
  players[signal].play();
}

/** A sound and a vibration. A device may refuse either; the screen says the same. */
export function giveSignal(signal: Signal): void {
  void Promise.allSettled([play(signal), signal === 'good' && notificationAsync(NotificationFeedbackType.Success)]);
  if (signal === 'bad') Vibration.vibrate([0, 250, 100, 250]);
}
