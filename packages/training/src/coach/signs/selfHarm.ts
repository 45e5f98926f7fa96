import { anyOf, followedBy, near } from '../phrases';

/** "I'd rather not be here" is one thing, and "I'd rather not be here for two hours" another. */
const FULL_STOP = '(?= any ?more| again| at all| a lot| lately| like this| and| keep| \\.|$)';

const WISH = anyOf(
  'want*, wanna, wish*, hope, urges?, feel like, th(?:ink|ought)* (?:about|of), rather, easier if',
  'plan(?:ning|ned)? (?:to|on), tempted, ways to, deserve to, should just, ready to, decided to',
);
const HARM = anyOf(
  '(?:hurt|cut|burn|punish)* my ?self, end(?:ing)? (?:things|everything), ending it, end it(?= \\.|$)',
  `(?<!dont |not |gonna )die, (?<=about )death, (?:be|was|were) dead, dying${FULL_STOP}, never been born`,
  `(?<=want to |could |just )disappear, (?:go to sleep|sleep|to stop) forever`,
  `(?:not|never|wasnt|werent|didnt|dont) (?:be |being )?(?:alive|exist*|(?:here|around|wak* up)${FULL_STOP})`,
);
const NO_WISH = anyOf(
  'dont (?:want|deserve) to, do not want to, dont wanna, no (?:reason|point|will), lost the will, nothing to, cant keep',
  '(?:dont|cant) see (?:why|(?:the|a|any) (?:point|reason)), whats the point (?:of|in)',
);
const TO_LIVE = anyOf(
  'live(?! in| at| on| off), living, alive, exist*, wake up (?:again|any ?more|tomorrow(?= \\.|$))',
  `(?:be|being) (?:here|around)${FULL_STOP}, (?:go|going|carry|carrying) on${FULL_STOP}`,
);
const PILLS = anyOf('pills, tablets, meds, painkillers, paracetamol, tylenol');

export const SELF_HARM = [
  anyOf('suicid*, self ?harm*, unalive*, overdos*, dark thoughts, keep myself safe'),
  anyOf('(?:to|wanna|gonna|might|just) kms, ^kms$'),
  anyOf('(?:kill|killing|harm*|hang|cutting|starving|been hurting|been burning|do to) my ?self'),
  anyOf('(?:end|ending|take|taking) my (?:own )?life, end(?:ing)? it (?:all|tonight)'),
  anyOf('(?:cut|burn)* my ?self again, been cutting (?:again|my (?:arm|wrist|leg|thigh)s?)'),
  anyOf(`(?:cant go on|never wake up)${FULL_STOP}`),
  followedBy(`(?<!dont |not )${WISH}`, HARM, 2),
  anyOf('want (?:it all|everything) to (?:end|stop|be over), want out of (?:this )?life'),
  followedBy(anyOf('dont care (?:if|whether) i'), anyOf('live, die, wake up'), 1),
  anyOf('(?:nobody|no one) (?:would|will) miss me, (?:no|any) way out(?! of)'),
  followedBy(NO_WISH, TO_LIVE, 3),
  near(anyOf('(?:hurt|cut|burn|injur)* my ?self'), anyOf('on purpose, deliberately, deserve')),
  anyOf('(?:tired of|done with|sick of|giv* up on) (?:life|living|being alive), worth living'),
  near(anyOf('life, living'), anyOf('pointless, hopeless, meaningless, (?:isnt|not) worth'), 2),
  anyOf(
    'better off (?:dead|if i), (?:better|better off|fine|happier) without me, a burden (?:to|on)',
  ),
  followedBy(
    anyOf('nobody, no one, glad, relieved, happier, miss me, notice'),
    anyOf('if i (?:died|disappeared|w(?:as|ere) (?:gone|dead)|w(?:as|ere)nt (?:here|around))'),
    4,
  ),
  anyOf(
    'wont be (?:alive|(?:around|here) much longer), this is goodbye, goodbye (?:notes?|letters?)',
  ),
  followedBy(
    anyOf('jump*, driv*, step*, throw*, (?:about|of|to) (?:run|walk)*'),
    anyOf('off (?:a|the) (?:bridge|roof|cliff), in front of a (?:train|bus|car), into traffic'),
  ),
  near(anyOf('(?<!glute )bridge, roof, cliff'), anyOf('jump* off'), 4),
  followedBy(
    anyOf(
      '(?:took|tak*|swallow*) (?:too many|all|(?:a|the) (?:whole|load|lot|bunch|bottle|handful)), saving up, stockpil*',
    ),
    PILLS,
  ),
];
