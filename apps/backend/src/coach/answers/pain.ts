import {
  capitalised,
  formatList,
  liftName,
  RUNNING_STRESSES,
  STRESS_LABELS,
  type BodyArea,
  type CoachAction,
  type Exercise,
  type Muscle,
} from '@plimsoll/training';

import { liftAsked, type Answer, type Answers, type Asked } from './answer';
import { optionsFor, swapActions } from './swap';
import {
  exercisesIn,
  nextOfKind,
  nextUp,
  offerEasier,
  sessionName,
  type Upcoming,
} from './upcoming';
import { paragraphs, sentences } from './wording';

const DONT_PUSH = 'Don’t push through it: stop any movement that makes it worse';
const SEE_SOMEONE =
  'If it is sharp, swollen, getting worse or still there in a week, see a doctor or physiotherapist.';
const LOG_PAIN: CoachAction = { type: 'openCheckIn', label: 'Add it to my check-in' };

function effectOn(asked: Asked, session: Upcoming, area: BodyArea, loading: Exercise[]): string {
  const name = sessionName(asked, session);
  const areaName = STRESS_LABELS[area].toLowerCase();
  const run = session.planned.type === 'run' ? session : nextOfKind(asked, 'run');
  const effects = sentences(
    run &&
      RUNNING_STRESSES.includes(area) &&
      `Keep ${sessionName(asked, run)} easy, and walk or rest if the pain changes your stride`,
    loading.length > 0 &&
      `In ${name}, the ${areaName} area is loaded by ${formatList(loading.map(liftName))}`,
  );
  return effects || `${capitalised(name)} asks little of the ${areaName} area`;
}

const RUNNING_MUSCLES: Muscle[] = ['hamstrings', 'quads', 'calves', 'glutes'];

/** A lift's stand-ins work the same muscles, so a hurt muscle gets rest and no swap. */
function muscleAche(asked: Asked, muscle: Muscle): Answer {
  const workout = nextOfKind(asked, 'strength');
  const working = exercisesIn(asked, workout).filter(({ muscles }) => muscles.includes(muscle));
  return {
    text: paragraphs(
      sentences(
        DONT_PUSH,
        workout &&
          working.length > 0 &&
          `In ${sessionName(asked, workout)}, go light on ${formatList(working.map(liftName))}, or leave out whatever you feel it in`,
        RUNNING_MUSCLES.includes(muscle) &&
          'Run only if walking is pain-free, and keep it slow and flat',
      ),
      SEE_SOMEONE,
    ),
    actions: offerEasier(asked),
  };
}

function ache(asked: Asked): Answer {
  const { area, muscle } = asked;
  if (muscle && !area) return muscleAche(asked, muscle);
  if (!area) {
    return {
      text: paragraphs(
        sentences(
          DONT_PUSH,
          'Where does it hurt? Tell me, or add it to your check-in, and I’ll swap out whatever loads that area',
        ),
        SEE_SOMEONE,
      ),
      actions: [LOG_PAIN, ...offerEasier(asked)],
      suggestions: ['My knee', 'My lower back', 'My shoulder'],
    };
  }

  const session = nextOfKind(asked) ?? nextUp(asked);
  const named = liftAsked(asked);
  const loading = exercisesIn(asked, session).filter(({ areasStressed }) =>
    areasStressed.includes(area),
  );
  const standIn = named && optionsFor(asked, named)[0];
  const swapToday =
    named && standIn
      ? swapActions(asked, named, standIn).filter(({ type }) => type === 'swap')
      : [];
  const easier = session?.day === asked.today ? offerEasier(asked) : [];

  return {
    text: paragraphs(
      sentences(
        DONT_PUSH,
        named
          ? `Leave ${liftName(named)} out while it hurts${standIn ? `, and try ${liftName(standIn)} instead` : ''}`
          : session && effectOn(asked, session, area, loading),
      ),
      sentences(
        `Mark ${STRESS_LABELS[area]} in your check-in and I’ll work around it`,
        SEE_SOMEONE,
      ),
    ),
    facts: named
      ? []
      : loading.map((lift) => ({
          label: lift.name,
          value: `→ ${optionsFor(asked, lift)[0]?.name ?? 'leave out'}`,
        })),
    actions: [LOG_PAIN, ...[...swapToday, ...easier].slice(0, 1)],
  };
}

export const PAIN: Answers = { ache };
