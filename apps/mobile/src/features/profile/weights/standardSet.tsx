import { DEFAULT_WEIGHTS, type WeightsOwned } from '@plimsoll/training';

import { useAccount } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { useTrainee } from '../../../context/useRecords';
import { Button, Notice, useSnackbar, type Action } from '../../../ui';
import { isStandardSet } from './weightChanges';

function useStandardSet(): Action {
  const { records } = useAccount();
  const { weights, settings } = useTrainee();
  const snackbar = useSnackbar();
  const save = (body: WeightsOwned) => records.save([{ kind: 'weights', body }]);

  const undo = useAction(save);
  const replace = useAction<WeightsOwned>(
    () => save(DEFAULT_WEIGHTS[settings.weightUnit]),
    (_, before) =>
      snackbar.show({
        message: `You now have a standard ${settings.weightUnit} set.`,
        action: { label: 'Undo', onPress: () => undo.mutate(before) },
      }),
  );
  return {
    label: `Use a standard ${settings.weightUnit} set`,
    onPress: () => replace.mutate(weights),
  };
}

/** Explains targets such as 132.28 lb. */
export function OtherUnitNotice() {
  const { weights, settings } = useTrainee();
  const action = useStandardSet();
  if (weights.unit === settings.weightUnit) return null;
  return (
    <Notice
      title={`The weights you listed are in ${weights.unit}`}
      message={`Targets are built from them, so they won’t be round numbers in ${settings.weightUnit}.`}
      action={action}
    />
  );
}

export function StandardSetButton() {
  const { weights, settings } = useTrainee();
  const action = useStandardSet();
  if (weights.unit !== settings.weightUnit || isStandardSet(weights)) return null;
  return <Button {...action} variant="ghost" tone="accent" />;
}
