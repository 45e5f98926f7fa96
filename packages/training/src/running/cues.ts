import type { DistanceUnit } from '../model/vocabulary';
import { formatClock, formatCount } from '../units/format';
import { KM_PER } from '../units/measures';
import { roundTo } from '../units/numbers';
import { paceRange } from './paces';
import type { SplitProgress } from './splitProgress';
import { metresPer } from './splits';
import type { RunStep } from './steps';
import { EFFORT_WORDS, isToldInMetres, stepAim, stepLength, stepTitle } from './stepText';

const UNIT_WORDS: Record<DistanceUnit, string> = { km: 'kilometre', mi: 'mile' };

/** `title` and `body` are for a notification. `speech` spells out what a voice would misread. */
export interface RunCue {
  title: string;
  body: string;
  speech: string;
}

export const STEPS_DONE: RunCue = {
  title: 'All steps done',
  body: 'Finish when you are ready.',
  speech: 'All steps done. Finish when you are ready.',
};

function spokenTime(seconds: number): string {
  const total = Math.round(seconds);
  const parts = {
    hour: Math.floor(total / 3600),
    minute: Math.floor(total / 60) % 60,
    second: total % 60,
  };
  return Object.entries(parts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' ');
}

function spokenLength(step: RunStep, unit: DistanceUnit): string {
  if (step.measure === 'seconds') return spokenTime(step.amount);
  if (isToldInMetres(step, step.amount, unit)) return formatCount(step.amount, 'metre');
  const distance = roundTo(step.amount / metresPer(unit), 2);
  return `${distance} ${UNIT_WORDS[unit]}${distance === 1 ? '' : 's'}`;
}

function spokenAim({ effort }: RunStep, unit: DistanceUnit, best5kSec: number | null): string {
  const range = paceRange(effort, best5kSec);
  if (!range) return EFFORT_WORDS[effort];
  const middle = ((range.fastest + range.slowest) / 2) * KM_PER[unit];
  return `Aim for about ${spokenTime(middle)} a ${UNIT_WORDS[unit]}`;
}

/** Announces the step that begins. With no step left, it announces the end. */
export function stepCue(
  step: RunStep | undefined,
  unit: DistanceUnit,
  best5kSec: number | null,
): RunCue {
  if (!step) return STEPS_DONE;
  const title = stepTitle(step);
  return {
    title,
    body: `${stepLength(step, unit)} · ${stepAim(step, unit, best5kSec)}`,
    speech: `${title}. ${spokenLength(step, unit)}. ${spokenAim(step, unit, best5kSec)}.`,
  };
}

export function splitCue({ count, splitSec, clockSec }: SplitProgress, unit: DistanceUnit): RunCue {
  const word = UNIT_WORDS[unit];
  const total = `${formatCount(count, word)} in ${spokenTime(clockSec)}.`;
  return {
    title: `${count} ${unit} in ${formatClock(clockSec)}`,
    body: `Last ${word} ${formatClock(splitSec)}`,
    speech: count === 1 ? total : `${total} Last ${word}, ${spokenTime(splitSec)}.`,
  };
}
