import { pauseOn, prescribe, type CalendarEntry } from '@plimsoll/training';
import { useState } from 'react';

import { Button, Row } from '../../ui';
import { ChangeButton } from './ChangeButton';
import { MoveSheet } from './MoveSheet';
import { callsForRest } from './preview';
import { putBack, resume, skip } from './scheduleChanges';
import { StartButton } from './StartButton';
import { usePlan } from './usePlan';

/** What can be done with a session that is not yet trained. Only the next one can be started. */
export function PlanDayActions({ entry }: { entry: CalendarEntry }) {
  const { trainee, today } = usePlan();
  const [moving, setMoving] = useState(false);

  if (entry.status === 'skipped') {
    return <ChangeButton label="Put it back" change={(plan) => putBack(plan, entry)} />;
  }
  if (pauseOn(trainee.schedule, today)) {
    return <ChangeButton label="Resume the plan" change={resume} />;
  }

  const prescription = prescribe(trainee, entry.planned, today);
  const canStart = entry.status === 'next' && !callsForRest(prescription);
  return (
    <>
      <Row wrap align="stretch">
        <ChangeButton
          label="Skip"
          variant="secondary"
          grow={!canStart}
          change={(plan) => skip(plan, entry)}
        />
        <Button
          label="Swap day"
          variant="secondary"
          grow={!canStart}
          onPress={() => setMoving(true)}
        />
        {canStart && <StartButton prescription={prescription} label="Start now" />}
      </Row>
      {moving && <MoveSheet entry={entry} onClose={() => setMoving(false)} />}
    </>
  );
}
