import { COACH_MESSAGES_A_DAY, type CoachAllowance } from '@plimsoll/training';
import { format } from 'date-fns/format';

import { useClock } from '../../context/useClock';
import { useOnline } from '../../context/useOnline';
import { Notice, ScreenHeader } from '../../ui';

function allowanceText({ left, resetsAt }: CoachAllowance, now: number): string {
  const hasReset = resetsAt === null || Date.parse(resetsAt) <= now;
  if (left === 0 && !hasReset) return `None left until ${format(resetsAt, 'HH:mm')}`;
  return `${hasReset ? COACH_MESSAGES_A_DAY : left} of ${COACH_MESSAGES_A_DAY} left today`;
}

export function CoachHeader({ allowance }: { allowance?: CoachAllowance }) {
  const left = useClock((now) => (allowance ? allowanceText(allowance, now) : null), 60_000);
  return (
    <ScreenHeader title="Coach" trailing={useOnline() ? left : 'Needs connection'}>
      <Notice message="General fitness guidance only. Not medical advice, treatment or emergency care." />
    </ScreenHeader>
  );
}
