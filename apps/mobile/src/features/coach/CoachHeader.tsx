import { COACH_MESSAGES_A_DAY, type CoachAllowance } from '@plimsoll/training';
import { format } from 'date-fns/format';

import { useClock } from '../../context/useClock';
import { useOnline } from '../../context/useOnline';
import { Notice, ScreenHeader, useLargeText } from '../../ui';

const DISCLAIMER =
  'General fitness guidance only. Not medical advice, treatment or emergency care.';

function allowanceText({ left, resetsAt }: CoachAllowance, now: number, brief: boolean): string {
  const hasReset = resetsAt === null || Date.parse(resetsAt) <= now;
  const count = hasReset ? COACH_MESSAGES_A_DAY : left;
  if (brief) return `${count} left`;
  if (left === 0 && !hasReset) return `None left until ${format(resetsAt, 'HH:mm')}`;
  return `${count} of ${COACH_MESSAGES_A_DAY} left today`;
}

export function CoachHeader({ allowance }: { allowance?: CoachAllowance }) {
  // In large text the full wording would leave the messages no room.
  const brief = useLargeText();
  const offline = brief ? 'Offline' : 'Needs connection';
  const left = useClock((now) => (allowance ? allowanceText(allowance, now, brief) : null), 60_000);
  return (
    <ScreenHeader title="Coach" trailing={useOnline() ? left : offline}>
      <Notice message={brief ? 'Not medical advice.' : DISCLAIMER} />
    </ScreenHeader>
  );
}
