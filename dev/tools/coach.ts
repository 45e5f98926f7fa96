import { bodiesOf, dayOf, historyOf, traineeFrom, type CoachReply } from '@plimsoll/training';

import { replyTo } from '../../apps/backend/src/coach/replyTo';
import { requestSchema } from '../../apps/backend/src/coach/request';
import { sampleEntries } from '../sample';
import { answerLines } from './jsonLines';

const today = dayOf(new Date());
const entries = sampleEntries(today);
const trainee = traineeFrom(entries);
const history = historyOf(bodiesOf('session', entries));

/** All that the chat shows of a reply, as text. */
function asText({ text, facts, actions, suggestions }: CoachReply): string {
  const [opening, ...rest] = text.split('\n\n');
  return [
    opening,
    ...facts.map(({ label, value }) => `- ${label}: ${value}`),
    ...rest,
    ...actions.map(({ label }) => `[${label}]`),
    ...suggestions.map((suggestion) => `(${suggestion})`),
  ].join('\n');
}

void answerLines(async (input) => {
  const { reply } = await replyTo(requestSchema.parse(input).text, {
    today,
    readTrainee: async () => trainee,
    readHistory: async () => history,
  });
  return { urgent: reply.urgent, topic: reply.topic, reply: asText(reply) };
});
