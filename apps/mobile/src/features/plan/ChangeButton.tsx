import type { ComponentProps } from 'react';

import { useAction } from '../../context/useAction';
import { Button } from '../../ui';
import { useApplyChange, type PlanChange } from './planChange';
import { usePlan, type Plan } from './usePlan';

interface ChangeButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'> {
  change: (plan: Plan) => PlanChange;
  onDone?: () => void;
}

/** A button that changes the plan in one tap, and then offers Undo. */
export function ChangeButton({ change, onDone, ...button }: ChangeButtonProps) {
  const plan = usePlan();
  const { mutate, isPending } = useAction(useApplyChange(), onDone);
  return <Button {...button} loading={isPending} onPress={() => mutate(change(plan))} />;
}
