import {
  alternativesFor,
  capitalised,
  EQUIPMENT_LABELS,
  formatList,
  liftName,
  type CoachAction,
  type Equipment,
  type Exercise,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { exerciseOf, type Answer, type Answers, type Asked } from './answer';
import {
  exercisesIn,
  liftFacts,
  liftsOf,
  nextOfKind,
  nextOuting,
  outline,
  sessionName,
  supposing,
  withNumbers,
} from './upcoming';
import { onDay, paragraphs, sentences } from './wording';

const OPTIONS_SHOWN = 3;

const NO_EQUIPMENT =
  'bodyweight(?! squat), body weight, (?:no|without|any) (?:equipment|gym|weights|kit), with nothing';
const NOT_TO_HAND =
  'no, not, dont, doesnt, without, taken, busy, occupied, broken, dead, gone, forgot, hogging, someone*, queue, used, in use, full, out of order';

/** What the message says that the trainee has to hand, if it says. */
function equipmentToHand({ words, equipment = [], trainee }: Asked): Equipment[] | undefined {
  if (says(words, NO_EQUIPMENT)) return [];
  if (equipment.length === 0) return undefined;
  return says(words, NOT_TO_HAND) && !says(words, 'only, just')
    ? trainee.profile.equipment.filter((item) => !equipment.includes(item))
    : equipment;
}

function equipmentText(equipment: readonly Equipment[]): string {
  return (
    formatList(equipment.map((item) => EQUIPMENT_LABELS[item].toLowerCase())) || 'no equipment'
  );
}

export function swapActions(asked: Asked, from: Exercise, to: Exercise): CoachAction[] {
  const outing = nextOuting(asked, from);
  if (!outing) return [];
  const { exerciseId, swappedFrom = exerciseId } = outing.lift;
  const today: CoachAction = {
    type: 'swap',
    from: exerciseId,
    to: to.id,
    label: `Do ${liftName(to)} today`,
  };
  const forGood: CoachAction = {
    type: 'swapForGood',
    from: swappedFrom,
    to: to.id,
    label: 'Make that swap for good',
  };
  return outing.session.day === asked.today ? [today, forGood] : [forGood];
}

/** What could stand in for a lift, sparing the area that the message names. */
export function optionsFor(asked: Asked, lift: Exercise, equipment?: Equipment[]): Exercise[] {
  const { trainee, today, area } = equipment ? supposing(asked, { equipment }) : asked;
  const inSession = exercisesIn(asked, nextOuting(asked, lift)?.session).map(({ id }) => id);
  return alternativesFor(trainee, lift.id, { day: today, avoid: area && [area], inSession });
}

/** "Can I use dumbbells?" asks for a stand-in with them, and rules nothing else out. */
function optionsWithEquipment(asked: Asked, from: Exercise): Exercise[] {
  const { words, equipment: [named] = [] } = asked;
  if (says(words, `only, just, ${NOT_TO_HAND}, ${NO_EQUIPMENT}`))
    return optionsFor(asked, from, equipmentToHand(asked));

  const options = optionsFor(asked, from);
  // In "barbell row" the barbell is part of the lift's name.
  return named && !from.equipment.includes(named)
    ? options.filter(({ equipment }) => equipment.includes(named))
    : options;
}

function swapLift(asked: Asked, from: Exercise, wanted?: Exercise): Answer {
  const toHand = wanted ? [] : optionsWithEquipment(asked, from);
  const lacksSome = !wanted && says(asked.words, NOT_TO_HAND);
  const options = toHand.length > 0 || lacksSome ? toHand : optionsFor(asked, from);
  const choice = options.find(({ id }) => id === wanted?.id) ?? options[0];
  if (!choice) {
    return {
      text: `I have no stand-in for ${liftName(from)} that suits your equipment and spares what hurts. You can skip it in the workout.`,
    };
  }

  const isWanted = choice.id === wanted?.id;
  const actions = swapActions(asked, from, choice);
  return {
    text: paragraphs(
      isWanted
        ? `Yes, ${liftName(choice)} is a good stand-in for ${liftName(from)}.`
        : sentences(
            wanted && `${wanted.name} isn’t one that I’d swap in there`,
            `The closest stand-in for ${liftName(from)} that suits you is ${liftName(choice)}`,
          ),
      actions.length > 0
        ? 'It gets its own load, from your history or your first set.'
        : `${from.name} isn’t in your coming sessions, so there is nothing to change.`,
    ),
    facts: isWanted
      ? []
      : options.slice(0, OPTIONS_SHOWN).map(({ name, equipment }) => ({
          label: name,
          value: capitalised(equipmentText(equipment)),
        })),
    actions,
  };
}

function swapSession(asked: Asked): Answer {
  const workout = nextOfKind(asked, 'strength');
  if (!workout)
    return {
      text: 'There is no lifting left in this program. Name an exercise and I’ll suggest stand-ins.',
    };

  const name = sessionName(asked, workout);
  const equipment = equipmentToHand(asked);
  if (!equipment) {
    return {
      text: `Which exercise would you like to swap? This is ${name}:`,
      facts: liftFacts(asked, workout),
      suggestions: exercisesIn(asked, workout).map((lift) => `Swap ${liftName(lift)}`),
    };
  }

  const rebuilt = withNumbers(supposing(asked, { equipment }), workout, true);
  const kept = liftsOf(rebuilt).map(({ exerciseId }) => exerciseId);
  const lost = exercisesIn(asked, workout).filter(({ id }) => !kept.includes(id));
  if (lost.length === 0)
    return { text: `No problem: ${name} works as it is.`, facts: liftFacts(asked, workout) };

  const isToday = workout.day === asked.today;
  return {
    text: paragraphs(
      `That rules out ${formatList(lost.map(liftName))}, so ${name} would become:`,
      !isToday && 'Ask me again on the day, and I’ll make the change.',
    ),
    facts: liftFacts(asked, rebuilt),
    actions: isToday ? [{ type: 'useEquipment', equipment, label: 'Use this version today' }] : [],
  };
}

function swap(asked: Asked): Answer {
  const { words, muscle, exerciseIds = [] } = asked;
  const forMuscle =
    muscle &&
    exercisesIn(asked, nextOfKind(asked, 'strength')).find(({ muscles }) =>
      muscles.includes(muscle),
    );
  const [first = forMuscle, second] = exerciseIds.map((id) => exerciseOf(asked, id));
  if (!first) return swapSession(asked);
  const isPlanned = (lift: Exercise) => nextOuting(asked, lift) !== undefined;

  if (second) {
    const wantedComesFirst =
      isPlanned(first) === isPlanned(second)
        ? says(words, '(?<!^)instead of, rather than, in place of')
        : isPlanned(second);
    return wantedComesFirst ? swapLift(asked, second, first) : swapLift(asked, first, second);
  }
  if (first.harder && says(words, 'harder, too easy'))
    return swapLift(asked, first, exerciseOf(asked, first.harder));

  // "Can I do sumo instead?" names only the lift that is wanted.
  const isWanted = !isPlanned(first) && says(words, '(?<!what |else )(?:can|could) i (?:do|use)');
  const replaced =
    isWanted && first.alternatives.map((id) => exerciseOf(asked, id)).find(isPlanned);
  return replaced ? swapLift(asked, replaced, first) : swapLift(asked, first);
}

function run(asked: Asked): Answer {
  const next = nextOfKind(asked, asked.sessionKind ?? 'run');
  return {
    text: sentences(
      says(asked.words, 'treadmill, indoors?, inside')
        ? 'Yes, a treadmill run counts in full. Pick Treadmill when you start, and type the distance at the end'
        : 'Cycling, swimming, rowing or a brisk walk for the same time and effort keeps your fitness with less impact. I can’t log those, so skip or move the run if you do one. A treadmill run counts in full',
      next?.planned.type === 'run' &&
        `${next.prescription.title} ${onDay(next.day, asked.today)} is ${outline(asked, next)}`,
    ),
  };
}

export const SWAP: Answers = {
  exercise: swap,
  equipment: swap,
  forGood: (asked) => {
    const answer = swap(asked);
    return { ...answer, actions: answer.actions?.filter(({ type }) => type !== 'swap') };
  },
  run,
};
