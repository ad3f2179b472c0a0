import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { Sound, Tone } from '@/types/device';

function loadTone(assetId: number): AudioPlayer {
  // Reactivating the iOS audio session for each tone would delay it.
  return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

export function createSound(): Sound {
  const players: Record<Tone, AudioPlayer> = {
    allow: loadTone(require('@/assets/sounds/allow.wav')),
    deny: loadTone(require('@/assets/sounds/deny.wav')),
    error: loadTone(require('@/assets/sounds/error.wav')),
  };
  let isAudioModeSet = false;

  return {
    async playTone(tone) {
      if (!isAudioModeSet) {
        // Mixing keeps a guard's push-to-talk app audible.
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        isAudioModeSet = true;
      }
      // A player stays at the end of its file after playback.
      await players[tone].seekTo(0);
      players[tone].play();
    },
  };
}
