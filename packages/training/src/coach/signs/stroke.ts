import { anyOf, either, followedBy, near } from '../phrases';
import { BAD_SIGHT, CANT, CONFUSED, HEADACHE, LIMP, NUMB, SEVERE, SUDDEN, WRONG } from './words';

const FACE = anyOf('faces?, mouth, smile, eyelid, lip, cheek');
const ONE_SIDE = anyOf(
  '(?:one|left|right) side(?! of (?:my|the) (?!body|face|mouth)), half (?:of )?(?:my|his|her|the) (?:body|face)',
  'arm and (?:\\w+ )?leg, leg and (?:\\w+ )?arm, the same (?:arm|leg|side)',
);
const SPEECH = anyOf(
  'speech, (?:my|his|her) words, words (?:are|keep|wont|come), (?:talking|speaking)(?! about| to| pace)',
);

export const STROKE = [
  anyOf(
    '(?:having|its|is (?:it|this)|signs? of|(?:might|could) be|just had|like) a (?:mini )?stroke?',
  ),
  near(
    FACE,
    either(
      NUMB,
      anyOf('droop*, lopsided, sag*, crooked, uneven, hanging, has (?:dropped|fallen), cant feel'),
    ),
  ),
  near(ONE_SIDE, either(NUMB, LIMP, anyOf('no strength, weakness, cant (?:move|feel|see)'))),
  near(anyOf('side of (?:my|his|her) body, down one side, one side (?:is|feels)'), anyOf('weak')),
  anyOf('slur*, garbled, mumbling'),
  followedBy(
    SPEECH,
    either(WRONG, anyOf('jumbled, muddled, mixed up, funny, drunk, out wrong, wont come')),
    4,
  ),
  followedBy(
    CANT,
    anyOf(
      '(?:speak|talk|see) (?:properly|straight|clearly|right), see (?:out of|from one), find (?:my |the )?words',
      'get (?:my |the |a )?(?:words?|sentence) out',
    ),
    1,
  ),
  anyOf(
    'lost (?:my |the )?(?:vision|sight|speech|use of (?:my|his|her|one)), (?:gone|went|going) blind, blind in',
  ),
  near(anyOf('vision, seeing'), anyOf('double'), 2),
  near(anyOf('(?:one|left|right) eye'), anyOf('dark, black, curtain, blurr*')),
  near(SUDDEN, either(NUMB, LIMP, CONFUSED, HEADACHE, BAD_SIGHT, anyOf('(?:in|of) my head')), 8),
  anyOf('thunderclap'),
  near(anyOf('head, headache'), either(SEVERE, anyOf('explo(?:ded|sive|sion), burst')), 6),
  followedBy(anyOf('pop, popped, bang'), anyOf('in(?:side)? my head'), 1),
];
