import { formatList, liftName, type Exercise } from '@plimsoll/training';

import { liftAsked, type Answer, type Answers, type Asked } from './answer';
import { forEachLift } from './eachLift';
import { exercisesIn, nextOfKind } from './upcoming';
import { paragraphs, sentences } from './wording';

function howTo({ name, setup, cues }: Exercise): string {
  return cues.length > 0
    ? sentences(`${name}: ${setup}`, ...cues)
    : `${name} is your own exercise, so I have no cues for it. Start light, move under control and stop if it hurts.`;
}

function watchFor({ mistakes }: Exercise): string {
  return mistakes.length > 0 ? `Watch out for: ${mistakes.join('; ').toLowerCase()}.` : '';
}

function showing(lift: Exercise, ...text: string[]): Answer {
  return {
    text: paragraphs(...text),
    actions: [{ type: 'openExercise', exerciseId: lift.id, label: `See ${liftName(lift)}` }],
  };
}

function whichLift(asked: Asked): Answer {
  const workout = nextOfKind(asked, 'strength');
  return {
    text: 'Which exercise do you mean? I know those in the catalog, which is in Profile under Exercises. On any lift, brace first, move under control and end the set when your form slips.',
    suggestions: exercisesIn(asked, workout).map((lift) => `How do I do ${liftName(lift)}?`),
  };
}

function aboutLift(tell: (lift: Exercise) => string[]) {
  return forEachLift((asked) => {
    const lift = liftAsked(asked);
    return lift ? showing(lift, ...tell(lift)) : whichLift(asked);
  });
}

/** One point of technique: the advice for the lift's pattern, or else the usual, then its cues. */
function point(advice: Partial<Record<Exercise['pattern'], string>> & { usual: string }) {
  return forEachLift((asked) => {
    const lift = liftAsked(asked);
    return lift
      ? showing(lift, advice[lift.pattern] ?? advice.usual, howTo(lift))
      : { text: advice.usual };
  });
}

export const FORM: Answers = {
  how: aboutLift((lift) => [howTo(lift), watchFor(lift)]),
  mistakes: aboutLift((lift) => [
    sentences('Most faults clear up with a little less load and a slower lowering', watchFor(lift)),
    howTo(lift),
  ]),
  muscles: aboutLift((lift) => {
    const muscles = lift.muscles.map((muscle) => muscle.replace('Back', ' back'));
    return [
      muscles.length > 0
        ? `${lift.name} mainly works your ${formatList(muscles)}, so that is where to feel it.`
        : '',
      howTo(lift),
    ];
  }),
  depth: point({
    usual:
      'Squat as deep as you can with your heels down, your back steady and no pain. Thighs level with the floor is a good aim.',
    hinge:
      'Go only as low as you can with a flat back. When your hips stop moving back, you are deep enough.',
    push: 'Use the fullest range that you can control without shoulder pain.',
    pull: 'Use the fullest range that you can control, from straight arms to a full squeeze.',
  }),
  grip: point({
    usual:
      'Start with your hands a little wider than your shoulders, thumbs around the bar and wrists straight.',
    push: 'Set your hands so that your forearms are upright at the bottom, with your wrists straight. On a bar, always wrap your thumbs.',
    hinge:
      'Hold just outside your legs, overhand for as long as you can. When your grip fails first, use chalk, a mixed grip or straps.',
    squat:
      'Your trunk carries the weight and your hands only steady it, so hold wherever your wrists and shoulders are comfortable.',
  }),
  stance: point({
    usual:
      'Start about shoulder-width apart with your toes a little out, and adjust until your whole foot stays down. If your heels lift, go a little wider or raise them slightly.',
    hinge:
      'Keep your feet flat, with your weight over the middle of each. Hip-width suits most hinges, though sumo is much wider.',
    push: 'Plant your feet and keep them still, so that you press from a firm base.',
  }),
  knees: point({
    usual:
      'Keep your knees in line with your toes; it is fine for them to pass the toes. If they fall inward, lighten the load and think of spreading the floor with your feet.',
  }),
  back: point({
    usual:
      'Brace before each rep, keep your ribs down and hold the same back position throughout. If it still rounds or arches, shorten the range or lighten the load.',
  }),
  bracing: point({
    usual:
      'Before the rep, breathe into your belly and tighten all round, as if about to take a punch. Hold that through the hardest part, breathe out as you finish, and reset for the next.',
  }),
  running:
    'Run tall with a slight forward lean, loose shoulders and arms swinging by your sides. Take short, quick steps that land under you: that matters more than heel or forefoot. On hills, up or down, shorten your stride.',
};
