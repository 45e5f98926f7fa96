import { Button, Row } from '../../ui';
import { ChangeButton } from '../plan/ChangeButton';
import { NewProgramButton } from '../plan/NewProgramButton';
import { restInstead, resume } from '../plan/scheduleChanges';
import { StartButton } from '../plan/StartButton';
import type { TodaySheet } from './TodaySheets';
import type { TodayState } from './todayState';

/** The buttons at the foot of Today. Null where the day asks for nothing, so that it has no foot. */
export function todayActions(state: TodayState, open: (sheet: TodaySheet) => void) {
  const adjust = <Button label="Adjust" variant="secondary" onPress={() => open('adjust')} />;
  const swapDay = <Button label="Swap day" variant="secondary" onPress={() => open('move')} />;

  switch (state.kind) {
    case 'trainingDay':
    case 'restDay':
      return (
        <Row wrap align="stretch">
          {adjust}
          {swapDay}
          <StartButton prescription={state.prescription} />
        </Row>
      );
    case 'restAdvised':
      return (
        <Row wrap align="stretch">
          {adjust}
          {state.prescription.type === 'run' ? (
            <StartButton prescription={state.prescription} label="Run anyway" quiet />
          ) : (
            swapDay
          )}
          <ChangeButton
            label="Rest"
            icon="moon"
            grow
            change={(plan) => restInstead(plan, state.next)}
          />
        </Row>
      );
    case 'paused':
      return <ChangeButton label="Resume the plan" icon="play" change={resume} />;
    case 'programFinished':
      return <NewProgramButton label="Start the next program" />;
    case 'recovering':
    case 'done':
      return null;
  }
}
