import { canEquip, exerciseById, stressOverlap } from '../../catalog';
import type { Exercise } from '../../model/exercise';
import type { ProfileAnswers } from '../../model/profile';
import type { Experience } from '../../model/vocabulary';
import { SLOTS, type Slot } from './slots';

const FOR_ADVANCED = [
  'pull-up',
  'single-leg-squat',
  'decline-push-up',
  'hollow-hold',
  'hanging-leg-raise',
];

const FOR_INTERMEDIATES = [
  'front-squat',
  'bulgarian-split-squat',
  'split-squat',
  'single-leg-calf-raise',
  'deadlift',
  'single-leg-romanian-deadlift',
  'kettlebell-swing',
  'single-leg-glute-bridge',
  'push-up',
  'pike-push-up',
  'skull-crusher',
  'chin-up',
  'inverted-row',
  'bear-crawl',
  'cable-crunch',
  'reverse-crunch',
  'side-plank',
];

const TOO_HARD: Record<Experience, readonly string[]> = {
  beginner: [...FOR_INTERMEDIATES, ...FOR_ADVANCED],
  intermediate: FOR_ADVANCED,
  advanced: [],
};

/** With no equipment, a beginner has no other second push. It can be done from the knees. */
const LAST_RESORT = 'push-up';

/** Every exercise that this trainee's program may use. */
export function repertoireOf({ experience, equipment, limitations }: ProfileAnswers): Exercise[] {
  const withinReach = Object.values(SLOTS)
    .flat()
    .filter((id) => !TOO_HARD[experience].includes(id));
  return [...new Set([...withinReach, LAST_RESORT])]
    .map((id) => exerciseById(id))
    .filter((exercise) => canEquip(exercise, equipment))
    .filter((exercise) => stressOverlap(exercise, limitations).length === 0);
}

/** One exercise for each slot, none of them twice. A slot that nothing suits is left out. */
export function fillSlots(
  slots: readonly Slot[],
  repertoire: readonly Exercise[],
  experience: Experience,
): Exercise[] {
  const unused = new Set(repertoire.map(({ id }) => id));
  return slots.flatMap((slot) => {
    const choice = SLOTS[slot].find((id) => unused.has(id) && !TOO_HARD[experience].includes(id));
    if (choice === undefined) return [];
    unused.delete(choice);
    return [exerciseById(choice)];
  });
}
