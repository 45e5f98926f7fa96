import { stressNames } from '../../catalog';
import type { ProfileAnswers } from '../../model/profile';
import type { RunKind } from '../../model/vocabulary';
import { formatCount } from '../../units/format';
import { sum } from '../../units/numbers';
import { legLimitations, runKindsFor, runsWanted } from '../week/runKinds';
import { firstWeekDistances } from './distances';
import { easyPaceSecPerKm } from './pace';
import { MIN_RUN_MINUTES } from './runOfDistance';
import { isNewToRunning } from './runWalk';

/** A first week this close to the trainee's usual distance needs no remark. */
const NEARLY_ALL = 0.85;

function newRunnerNotes(jogs: number, answers: ProfileAnswers): string[] {
  const notes = ['You start with short jogs and walks, and the jogs grow as you do.'];
  if (jogs < runsWanted(answers)) {
    notes.push(
      `New runners need a day between jogs, so your days hold ${formatCount(jogs, 'jog')} a week. Spread your days out to get more.`,
    );
  }
  return notes;
}

/** What the running gives up, and why. No note names a distance, so each suits either unit. */
export function runningNotes(kinds: readonly RunKind[], answers: ProfileAnswers): string[] {
  if (kinds.length === 0) return [];
  if (isNewToRunning(answers)) return newRunnerNotes(kinds.length, answers);

  const notes: string[] = [];
  const firstWeek = firstWeekDistances(kinds, answers);
  const distances = kinds.map((kind) => firstWeek[kind]);
  const shareHeld = sum(distances) / answers.weeklyRunKm;
  if (shareHeld < NEARLY_ALL) {
    notes.push(
      `This schedule starts you on about ${Math.round(shareHeld * 100)}% of the running you do now. Add days or time to keep more of it.`,
    );
  }
  if (Math.min(...distances) * easyPaceSecPerKm(answers) < MIN_RUN_MINUTES * 60) {
    notes.push(
      `Some of your runs are short. Walk before and after to make up ${MIN_RUN_MINUTES} minutes.`,
    );
  }
  const spared = legLimitations(answers);
  if (spared.length > 0 && runKindsFor({ ...answers, limitations: [] }).includes('interval')) {
    notes.push(`Intervals are left out to spare your ${stressNames(spared)}.`);
  }
  return notes;
}
