import type { ComponentProps } from 'react';

import { useServices } from '../../context/AppContext';
import { ChangeButton } from './ChangeButton';
import { startNewProgram } from './scheduleChanges';

export function NewProgramButton(button: Omit<ComponentProps<typeof ChangeButton>, 'change'>) {
  const { newId } = useServices();
  return <ChangeButton {...button} change={(plan) => startNewProgram(plan, newId())} />;
}
