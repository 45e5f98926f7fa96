import type { Settings, Trainee } from '@plimsoll/training';
import { useStore } from 'zustand';

import type { RecordsState } from '../store/recordStore';
import { useAccount } from './AppContext';

export function useRecords<T>(select: (state: RecordsState) => T): T {
  return useStore(useAccount().records.state, select);
}

function onboarded({ trainee }: RecordsState): Trainee {
  if (!trainee) throw new Error('This screen comes after onboarding');
  return trainee;
}

export const useTrainee = (): Trainee => useRecords(onboarded);

export const useSettings = (): Settings => useRecords((state) => onboarded(state).settings);

export function useHistory() {
  return {
    history: useRecords((state) => state.history),
    status: useRecords((state) => state.historyStatus),
  };
}
