import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Account } from '../../context/account';
import { useAccount, useServices } from '../../context/AppContext';
import { blankFields, type ProfileFields } from './profileFields';
import type { ProfileForm } from './useProfileForm';

const FORM = 'onboarding';

export interface Draft {
  stepIndex: number;
  fields: Partial<ProfileFields>;
}

// The answers are still on screen, and storage that stays broken is reported by the final save.
const carryOn = () => undefined;

/** Where the trainee left off, or a blank form. Undefined while it is being read. */
export function useStoredDraft(): Draft | undefined {
  const { drafts } = useAccount();
  const { device } = useServices();
  const { data, isFetched } = useQuery({
    queryKey: ['draft', FORM],
    queryFn: () => drafts.read<Draft>(FORM),
    staleTime: Infinity,
  });
  if (!isFetched) return undefined;
  return data ?? { stepIndex: 0, fields: blankFields(device.localeUnits()) };
}

export function useKeepDraft(form: ProfileForm, stepIndex: number): void {
  const { drafts } = useAccount();
  useEffect(() => {
    const keep = () => drafts.write(FORM, { stepIndex, fields: form.getValues() }).catch(carryOn);
    void keep();
    return form.watch(keep).unsubscribe;
  }, [drafts, form, stepIndex]);
}

export const dropDraft = ({ drafts }: Account) => drafts.remove(FORM).catch(carryOn);
