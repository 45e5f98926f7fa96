import { speak } from 'expo-speech';

import type { Speech } from '../services';

export const speech: Speech = {
  // With an audio session of its own, iOS turns music down for the cue and back up after it.
  say: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),
};
