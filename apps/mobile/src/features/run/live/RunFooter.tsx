import { Button, Row, useSnackbar } from '../../../ui';
import { useCommand } from '../../session/useActiveSession';
import { HoldButton } from './HoldButton';
import { commandFor, type RunCommandType, type RunOutline } from './useRun';

export function RunFooter({ run }: { run: RunOutline }) {
  const command = useCommand();
  const snackbar = useSnackbar();
  const send = (type: RunCommandType) => command.mutate(commandFor(run, type));

  return (
    <Row align="stretch">
      <HoldButton
        label="Hold to finish"
        name="Finish run"
        icon="flag"
        onHeld={() => send('finish')}
        onTap={() => snackbar.show({ message: 'Keep holding to finish the run.' })}
      />
      <Button
        label={run.paused ? 'Resume' : 'Pause'}
        icon={run.paused ? 'play' : 'pause'}
        tone={run.paused ? 'progress' : 'run'}
        grow
        onPress={() => send(run.paused ? 'resume' : 'pause')}
      />
    </Row>
  );
}
