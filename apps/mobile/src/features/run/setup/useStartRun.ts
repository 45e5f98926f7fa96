import { useAccount, useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { useTrainee } from '../../../context/useRecords';
import { openRun, type RunChoices } from '../activeRun';

export function useStartRun(onStarted: () => void) {
  const { active } = useAccount();
  const services = useServices();
  const trainee = useTrainee();
  return useAction(
    (choices: RunChoices) => active.start(openRun(choices, trainee, services)),
    onStarted,
  );
}
