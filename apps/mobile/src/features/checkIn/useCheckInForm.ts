import { zodResolver } from '@hookform/resolvers/zod';
import {
  checkInAnswersSchema,
  checkInOn,
  NORMAL_CHECK_IN,
  type CheckInAnswers,
} from '@plimsoll/training';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';

export type CheckInForm = UseFormReturn<CheckInAnswers>;

/** It opens on today's answers, or on "I feel normal" before there are any. */
export function useCheckInForm(): CheckInForm {
  const { energy, soreness, stress, pain, painAreas, restrictions } =
    checkInOn(useTrainee(), useToday()) ?? NORMAL_CHECK_IN;
  return useForm({
    resolver: zodResolver(checkInAnswersSchema),
    defaultValues: { energy, soreness, stress, pain, painAreas, restrictions },
  });
}
