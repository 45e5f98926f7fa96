import {
  emergencyIn,
  type CoachAction,
  type CoachFact,
  type CoachMessage,
  type Day,
  type TraineeMessage,
} from '@plimsoll/training';

import type { Tone } from '../../theme/tokens';
import { unansweredText } from './unanswered';

export type ChatRow = { id: string; createdAt: string } & (
  | { part: 'question'; text: string; status?: 'sending' | 'error' }
  | { part: 'answer'; text: string; facts: CoachFact[]; tone?: Tone }
  | { part: 'button'; action: CoachAction }
);

/**
 * Newest first. The chat library makes each row one element to a screen reader, so every button
 * has a row of its own. Only today's latest reply has any: older ones were for another state of play.
 */
export function storedRows(messages: readonly CoachMessage[], today: Day): ChatRow[] {
  return messages.flatMap((message, index): ChatRow[] => {
    const { id, createdAt, text } = message;
    if (message.role === 'user') return [{ id, createdAt, part: 'question', text }];

    const actions = index === 0 && message.day === today ? message.actions : [];
    const buttons = actions.map((action, place): ChatRow => ({
      id: `${id}/${place}`,
      createdAt,
      part: 'button',
      action,
    }));
    return [
      ...buttons.reverse(),
      {
        id,
        createdAt,
        part: 'answer',
        text,
        facts: message.facts,
        tone: message.urgent ? 'danger' : undefined,
      },
    ];
  });
}

export function outgoingRows(
  { id, createdAt, text }: TraineeMessage,
  failure: Error | null,
): ChatRow[] {
  const question: ChatRow = {
    id: `${id}/outgoing`,
    createdAt,
    part: 'question',
    text,
    status: failure ? 'error' : 'sending',
  };
  const notice = unansweredText(text, failure);
  const tone = emergencyIn(text) ? 'danger' : 'conservative';
  return notice
    ? [{ id: `${id}/notice`, createdAt, part: 'answer', text: notice, facts: [], tone }, question]
    : [question];
}
