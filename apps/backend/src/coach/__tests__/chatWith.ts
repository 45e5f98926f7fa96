import { historyOf } from '@plimsoll/training';

import { A_MONDAY } from '../../../../../dev/sample';
import { replyTo } from '../replyTo';

/** Sends each message in turn as one trainee, and gives the last reply. */
export async function chatWith(trainee, messages, today = A_MONDAY) {
  let last;
  for (const text of [messages].flat()) {
    last = await replyTo(text, {
      today,
      readTrainee: async () => trainee,
      readHistory: async () => historyOf(trainee.sessions),
      previous: last?.question,
    });
  }
  return last.reply;
}
