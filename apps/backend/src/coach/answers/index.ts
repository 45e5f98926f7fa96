import { EMERGENCY_ADVICE, type CoachTopic } from '@plimsoll/training';

import type { Answers } from './answer';
import { APP } from './app';
import { BASICS } from './basics';
import { FORM } from './form';
import { HISTORY } from './history';
import { MEDICAL } from './medical';
import { OTHER } from './other';
import { PACE } from './pace';
import { PAIN } from './pain';
import { PLAN } from './plan';
import { RECORDS } from './records';
import { RECOVERY } from './recovery';
import { SCHEDULE } from './schedule';
import { SWAP } from './swap';
import { TODAY } from './today';
import { WHY } from './why';

export const ANSWERS: Record<CoachTopic, Answers> = {
  emergency: EMERGENCY_ADVICE,
  medical: MEDICAL,
  pain: PAIN,
  today: TODAY,
  why: WHY,
  plan: PLAN,
  schedule: SCHEDULE,
  swap: SWAP,
  form: FORM,
  history: HISTORY,
  records: RECORDS,
  recovery: RECOVERY,
  pace: PACE,
  basics: BASICS,
  app: APP,
  other: OTHER,
};
