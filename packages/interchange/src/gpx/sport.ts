import { quoted } from '../problems';
import { plainWords } from '../words';
import type { GpxTrack } from './xml';

/** Older Strava files give the type as a number: 1 is a ride and 9 a run. */
const RUN_TYPE = /run|jog|^9$/;
const RIDE_TYPE = /cycl|bik(e|ing)|ride|mtb|^1$/;
const OTHER_TYPE = /swim|ski|skat|snowboard|rowing|paddl|kayak|canoe|sail|surf|driving|flying/;

/** A name is free text, so only a sport that stands first or last in it counts: `Morning Ride`. */
const RUN_NAME = /\b(run|running|jog|jogging)\b/;
const RIDE_NAME = /^(cycling|biking|mountain biking)\b|\b(ride|cycling|biking)$/;

/** Few runners hold 3:10 a kilometre and most cyclists do. Nobody runs on at 2:20. */
const RIDING_SEC_PER_KM = { unlabelled: 190, labelledRun: 140 };

function saysItIsARun({ type, name }: GpxTrack): boolean {
  return RUN_TYPE.test(plainWords(type)) || RUN_NAME.test(plainWords(name));
}

/** Why the track's own labels rule it out, if they do. */
export function otherSport(track: GpxTrack): string | null {
  const type = plainWords(track.type);
  const namedRide = !saysItIsARun(track) && RIDE_NAME.test(plainWords(track.name));
  if (RIDE_TYPE.test(type) || namedRide) return 'This is a ride, not a run.';
  return OTHER_TYPE.test(type) ? `This is ${quoted(type)}, not a run.` : null;
}

export function isRidingPace(track: GpxTrack, secondsPerKm: number): boolean {
  return secondsPerKm < RIDING_SEC_PER_KM[saysItIsARun(track) ? 'labelledRun' : 'unlabelled'];
}
