import { readinessFrom, readinessOn, type CheckInAnswers } from '@plimsoll/training';

import { Mark, Row, Stack, Text } from '../../ui';
import { DecisionBadge } from '../plan/DecisionBadge';
import { usePlan } from '../plan/usePlan';
import { todayState } from '../today/todayState';
import { asIfCheckedIn } from './checkInOf';

/** The score and the badge that these answers would give, before they are saved. */
export function LiveReadiness({ answers }: { answers: CheckInAnswers }) {
  const { trainee, today, calendar } = usePlan();
  const ringScore = readinessOn(trainee, today)?.ringScore;
  const { score, level } = readinessFrom(answers, ringScore);
  const state = todayState({ trainee: asIfCheckedIn(trainee, answers, today), today, calendar });

  return (
    <Row gap="xs">
      <Row accessible aria-label={`Readiness ${score}, ${level}`} grow>
        <Mark size={48} level={score / 100} />
        <Text variant="big" tabular>
          {score}
        </Text>
        <Stack gap="none" grow>
          <Text variant="label" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
            {ringScore === undefined ? 'Readiness' : 'With ring'}
          </Text>
          <Text weight="semibold">{level}</Text>
        </Stack>
      </Row>
      {'prescription' in state && <DecisionBadge kind={state.prescription.decision.kind} />}
    </Row>
  );
}
