import { anyOf, either, followedBy, near, together } from '../phrases';
import { CONFUSED, DIZZY, SICK, UNSTEADY } from './words';

const HOT = anyOf(
  'hot, heat, heatwave, sun, overheat*, burning up, boiling, roasting, scorching, midday, noon',
  'degrees, temperature, temp, (?:3\\d|4\\d)c, (?:9\\d|1[01]\\d)f',
);
const NO_SWEAT = anyOf('(?:not|no longer) sweating, no sweat at all, hot and dry, dry and hot');

export const HEAT = [
  anyOf('heat ?stroke, sun ?stroke, heat exhaustion, stopped sweating, cant cool down'),
  together(HOT, either(CONFUSED, SICK, DIZZY, UNSTEADY, NO_SWEAT, anyOf('shiver*, chills'))),
  anyOf('hypothermi*, stopped shivering'),
];

const URINE = anyOf('urine, urinat*, pees?, peed, peeing, piss, pissing, wee, toilet, loo');
const DARK = anyOf(
  'dark*, brown*, black, red, reddish, rust*, blood*, cola, coke, pepsi, tea, guinness',
  '(?:colou?r of|like) coffee, coffee colou?red, root beer, soy sauce',
);

export const DARK_URINE = [
  anyOf('rh?abdo*, passing blood'),
  near(URINE, DARK, 6),
  followedBy(
    anyOf('barely, hardly, stopped, havent'),
    anyOf('peed, peeing, urinat*, able to (?:pee|wee)'),
    3,
  ),
];
