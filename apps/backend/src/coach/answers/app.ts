import { COACH_MESSAGES_A_DAY } from '@plimsoll/training';

import type { Answers } from './answer';

export const APP: Answers = {
  logSet:
    'Tap Start on Today. Each set comes filled in with its target: change the load or reps if they differed, then tap an RPE to log it. Tap a logged set to edit or undo it. Finish takes you to the summary, where you save.',
  editSession:
    'During a workout, tap a logged set to change it. Afterwards, open Progress, then History, and tap the session. There you can edit it or delete it, with a moment to undo. Your volume, records and next targets follow the change.',
  pastSession:
    'Open Progress, then History, and tap Log. Pick a planned session or an extra one, then enter its day and the sets or the distance. It counts like any other.',
  ownExercise:
    'During a workout you can add a set or an exercise. Search the catalog, or create your own, there or in Profile under Exercises. For an unplanned session, tap Free workout on Today.',
  recordRun:
    'On Today, start the planned run or tap Free run, and pick Outdoor or Treadmill. Outdoors it keeps recording with the phone locked or another app open, and pauses itself after 30 minutes without movement. On a treadmill you type the distance at the end.',
  gps: 'Allow precise location for Plimsoll in your phone’s settings, check that location is on in Profile, and turn off battery saving for the app. Start under open sky. If a distance is still wrong, correct it on the summary or later in History.',
  restTimer:
    'The rest timer starts when you log a set. You can add or take off 15 seconds, or skip it. For an alert with the phone locked, turn on notifications in Profile.',
  voice:
    'Voice and vibration cues announce each step and split of a run. Each has its own switch on the screen where you start the run.',
  checkIn:
    'Tap Check in on Today, and rate your energy, soreness, stress and pain. You can redo it, and the session is worked out again. It is optional, but without one nothing goes up. Mid-workout, “It hurts” offers alternatives.',
  units:
    'Open Profile, then Units. Weight (kg or lb) and distance (km or miles) are set separately, and your whole history shows in what you pick.',
  weights:
    'Open Profile, then Your weights, to set your bar, plates and dumbbells. Every target is then one that you can load, and the workout shows the plates for each side.',
  profile:
    'Open Profile and tap Edit to change your goal, experience, location, equipment, days, session length or limitations, then regenerate the program. You start again at week 1, and keep your history and loads.',
  progress:
    'It is all on the Progress tab: History for each session and its route, Volume and Load for the charts, Records for your bests, and Program for all 8 weeks.',
  demos:
    'Each catalog exercise has an animated demo, which works offline. Tap it in a workout for the set-up, cues and common mistakes. They are all in Profile, under Exercises.',
  notifications:
    'Open Profile, then Notifications, to turn alerts on or off and to set a training-day reminder. If none arrive, allow notifications for Plimsoll in your phone’s settings.',
  watch:
    'There is no separate watch app. On an iPhone, a session shows as a live activity on the lock screen and a paired Apple Watch. On Android it is a notification whose buttons reach a Wear OS watch. Allow both in your phone’s settings. Runs from other watches can be imported as GPX.',
  connections:
    'The recovery sources that your phone can use are listed in Profile, each with a switch. They are optional. A ring’s score is averaged with your check-in, and switching a source off stops its use at once.',
  import:
    'Open Profile, then Import history. It takes a CSV export from Strong or Hevy, or GPX files from a watch or Strava, and shows a preview before anything is saved. There is no live link to other apps.',
  export:
    'Open Profile, then Export data, for one JSON file with everything. You can also export your history as CSV, and a run as GPX. Export works without a membership.',
  deleteAccount:
    'Open Profile, choose Delete account and type DELETE. That erases your data on the server and your phones for good, so export first if you want a copy. Cancel your subscription in the app store too, or its billing goes on.',
  membership:
    'Open Profile, then Membership, to see your status or restore a purchase. “Change plan or cancel” opens your app store, which also shows what you pay and handles refunds. If it lapses, Today and Coach lock, and you keep Progress and export.',
  partners:
    'Open Profile, then Train Together, to share an invite code or enter one. A code works once, and expires. Partners see summaries of finished sessions and can cheer them, but never see routes, notes or check-ins. Either of you can end it there.',
  offline:
    'Training, check-ins and logging all work offline, and sync by themselves once you are connected. Sign in on another phone and everything follows. Profile, under Sync, shows when you last synced. Only Coach, Train Together and purchases need a connection.',
  signIn:
    'There is no password: you sign in with a code sent by e-mail, which lasts 10 minutes, or with Apple or Google. If no code comes, check your spam folder and ask for another. Sign out is in Profile. An account’s address can’t be changed.',
  privacy:
    'Plimsoll sells no personal information, shows no ads and doesn’t track you across apps. Your training and these messages are stored with your account, and go when you delete it. Partners see only session summaries. The privacy policy is in Profile.',
  coachLimit: `You can send me ${COACH_MESSAGES_A_DAY} messages a day, and the count resets at midnight. The top of this screen shows how many are left.`,
  trouble:
    'Sorry about that. Close the app and open it again: a session under way is saved after every set, and picks up where it was. If it keeps happening, update the app, and use the support link on its store page.',
  appearance:
    'Plimsoll has one dark theme and is in English only. Text follows the size set in your phone’s settings.',
};
