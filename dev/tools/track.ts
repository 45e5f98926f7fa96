import { measureStretches, METRES_PER_KM } from '@plimsoll/training';
import { z } from 'zod';

import { answerLines } from './jsonLines';

const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  t: z.number(),
  accuracy: z.number().nullish(),
});
const recordingSchema = z.object({ stretches: z.array(z.array(fixSchema)) });

void answerLines((input) => {
  const { distanceKm, durationSec } = measureStretches(recordingSchema.parse(input).stretches);
  return { distanceM: Math.round(distanceKm * METRES_PER_KM), durationSec };
});
