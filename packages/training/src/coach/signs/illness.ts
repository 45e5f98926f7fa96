import { anyOf, either, followedBy, near, together } from '../phrases';
import { HEADACHE, SEVERE, SICK, SUDDEN, SWOLLEN } from './words';

const PAIN = anyOf('pain*, hurt*, agon*');
const BELLY = anyOf('belly, stomach, tummy, abdom*, gut');
const TESTICLE = anyOf(
  'testic*, scrotum, (?:my|left|right) (?:balls?|nuts?|bollocks?)(?! of| slam| throw)',
);
const FEVER = anyOf('fever*, high temp*');

/** What can strike in training without being caused by it. */
export const SUDDEN_ILLNESS = [
  together(near(BELLY, PAIN, 8), either(SEVERE, anyOf('rigid, rock hard, so bad, doubled over'))),
  together(near(TESTICLE, PAIN), either(SUDDEN, SEVERE, SWOLLEN, SICK)),
  near(anyOf('poo, poop, stools?'), anyOf('black, tar, tarry')),
  together(
    anyOf('pregnan*'),
    anyOf(
      'bleed*, blood(?! pressure| sugar| test| flow), waters, contractions, baby (?:\\w+ )?(?:stopped|isnt|not) moving',
    ),
  ),
  together(
    FEVER,
    either(near(anyOf('neck'), anyOf('stiff, (?:wont|cant) bend'), 2), anyOf('rash, spots')),
  ),
  together(
    anyOf('diabet*, type (?:1|one), insulin, blood sugar, glucose'),
    either(
      anyOf(
        'having a hypo, (?:wont|not) (?:stay*|com*|go*) (?:back )?(?:down|up), (?:and|still|keeps) (?:dropping|falling)',
      ),
      followedBy(anyOf('ketones'), anyOf('high'), 2),
    ),
  ),
  // Too much water in a long race.
  together(HEADACHE, SICK, either(SWOLLEN, anyOf('(?:loads of|lots of|so much|too much) water'))),
];
