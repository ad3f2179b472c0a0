import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { createSound } from '@/services/device/sound';

const mockPlayedAssets: unknown[] = [];

jest.mock('@/assets/sounds/allow.wav', () => 'allow.wav');
jest.mock('@/assets/sounds/deny.wav', () => 'deny.wav');
jest.mock('@/assets/sounds/error.wav', () => 'error.wav');
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  // Like the native player, it stays silent at the end of its file until it seeks back.
  createAudioPlayer: jest.fn((asset: unknown): Pick<AudioPlayer, 'play' | 'seekTo'> => {
    let isAtStart = true;
    return {
      seekTo: async (seconds) => {
        isAtStart = seconds === 0;
      },
      play: () => {
        if (isAtStart) mockPlayedAssets.push(asset);
        isAtStart = false;
      },
    };
  }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayedAssets.length = 0;
});

it.each(['allow', 'deny', 'error'] as const)('plays the file of the %s tone', async (tone) => {
  await createSound().playTone(tone);

  expect(mockPlayedAssets).toEqual([`${tone}.wav`]);
});

it('plays the same tone twice', async () => {
  const sound = createSound();

  await sound.playTone('allow');
  await sound.playTone('allow');

  expect(mockPlayedAssets).toEqual(['allow.wav', 'allow.wav']);
});

it('loads every tone before the first playback', () => {
  createSound();

  expect(createAudioPlayer).toHaveBeenCalledTimes(3);
});

it('plays in silent mode without interrupting other apps', async () => {
  await createSound().playTone('deny');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('plays after an earlier call failed to set the audio mode', async () => {
  const sound = createSound();
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));
  await expect(sound.playTone('allow')).rejects.toThrow('Session is busy');

  await sound.playTone('allow');

  expect(mockPlayedAssets).toEqual(['allow.wav']);
});
