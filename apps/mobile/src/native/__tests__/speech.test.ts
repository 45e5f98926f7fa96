import { speak } from 'expo-speech';

import { speech } from '../speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test("a cue is read by an English voice, whatever the phone's language", () => {
  speech.say('Run paused.');
  expect(speak).toHaveBeenLastCalledWith(
    'Run paused.',
    expect.objectContaining({ language: 'en' }),
  );
});

test('a cue leaves it to iOS to turn the music down and up again', () => {
  speech.say('Run paused.');
  expect(speak.mock.lastCall[1].useApplicationAudioSession).toBe(false);
});
