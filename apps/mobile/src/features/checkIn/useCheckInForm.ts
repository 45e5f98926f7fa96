import { zodResolver } from '@hookform/resolvers/zod';
import { checkInAnswersSchema, type CheckInAnswers } from '@plimsoll/training';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';
import { openingAnswers } from './checkInOf';

export type CheckInForm = UseFormReturn<CheckInAnswers>;

export function useCheckInForm(): CheckInForm {
  return useForm({
    resolver: zodResolver(checkInAnswersSchema),
    defaultValues: openingAnswers(useTrainee(), useToday()),
  });
}
