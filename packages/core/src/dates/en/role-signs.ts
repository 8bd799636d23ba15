import type { Signs } from '../sign-names';
import { MOVE_VERB, SENTENCE, upTo } from './words';

const CANCELLED = '(?:cancell?ed|called off|postponed|scrapped|(?:rained|washed) o(?:ut|ff))';
const HAS_BEEN =
  "(?:\\b(?:is|are|was|were|has|have|(?:had|has|have) to be)|'s)(?: (?:now|been|being|also|\\w{3,12}ly)){0,3}";
/** The rest of the date's own clause. */
const ITS_CLAUSE = upTo(60, 'if|unless|but|and|as|so|because|since|when|after');
const NOW = 'now(?: be| takes? place)?(?: on)?';
const OLD =
  '(?:old(?=:| (?:\\w{1,12} )?(?:date|time|day|slot|appoint|booking|sched|flight))|original|previous|former|cancell?ed)';

export const ENGLISH_ROLE_SIGNS: Signs = {
  change: {
    words: (
      'cancel|postpon|called off|call off|s off|re off|scrapp|ed out|ined off|mov|delay|resched|rearrang|put back|pushed back|forward|' +
      "instead|rather|in place|longer|original|previous|former|old |was|were |had been|not |n't |unable|replaces|disregard|no good|cant "
    ).split('|'),
  },
  condition: {
    before: [
      `\\b(?:if|unless|should you|in case|in the event|otherwise|(?:can|could|shall|should) (?:we|i))\\b${SENTENCE}{0,100}`,
    ],
    after: [
      `${SENTENCE}{0,80}\\b(?:if|unless|in case|in the event)\\b(?! (?:that|you|this))`,
      '(?: [a-z]{1,12}){0,2}\\?',
    ],
  },
  former: {
    before: [
      '\\b(?:instead of|rather than|in place of|no longer(?: \\w{1,12}){0,2}) (?:on |the )?',
      '\\b(?:originally|previously)(?: \\w{1,12})?(?: on| for)?:? ',
      '\\b(?:was|were|had been) (?:scheduled|booked|planned|set|due|going to be|supposed to be) (?:on|for) (?=[^.\\n]{0,80}\\b(?:but|now)\\b)',
      `\\b${OLD}(?: [a-z-]{1,12}){0,3}(?:: {0,9}|:?\\s{1,4}(?<=\\n)(?:[a-z -]{1,15}: {0,9})?| was (?:on |for )?)`,
      `\\b(?:this replaces|disregard) (?:your|the|our) ${upTo(30, 'with')}`,
      '\\bwas: {0,9}|\\(was (?:on )?',
      '(?:[,(] ?|\\band )not (?:on )?',
    ],
  },
  cancelled: {
    before: [
      `(?:(?:\\b(?:have|has|had|we|i)|'ve)(?: \\w{1,12})? ${CANCELLED}|\\b(?:(?:had|have|has|having|need|going|decided) to|must) (?:cancel|postpone|call off)|\\b(?:cancell?ing|postponing|(?<!free )cancell?ation of|unable to (?:run|hold|host))|(?:^|\\n)\\W{0,3}${CANCELLED}(?= ?[:\\]*-]))\\b` +
        upTo(60, 'until|till|to|refund|but|and|so|as|by|before|new|next|effective|because'),
      `${HAS_BEEN} ${CANCELLED} (?:on |for )?`,
      `(?:(?<!\\b(?:be|not|if))(?: ${CANCELLED})|(?<=(?:ing|ball|game|match|class|lesson|practice|party) )is off) (?=to(?:day|night|morrow)|this |next )`,
      "\\bwe (?:will not|won't) be (?:meeting|running|holding)(?: [a-z]{1,12}){0,3} ",
    ],
    after: [
      `${ITS_CLAUSE}${HAS_BEEN} (?:${CANCELLED}|off(?= ?[.,!;\\r\\n]| - | ?$| (?:because|due|as)\\b)|no longer (?:going|happening|on\\b))`,
      `${ITS_CLAUSE}\\b(?:will not|won't|will no longer|can'?t|cannot|can no longer) (?:go ahead|take place|be (?:going ahead|taking place|held|running))`,
      `${upTo(40, 'if|unless|be|not|until')}[:(-] ?${CANCELLED}\\b`,
      `(?:'s)?(?: [a-z]{1,12}){0,2} ${CANCELLED}(?<!(?:be|been|if|unless|not) \\w{1,9})(?:;|\\W{0,2}(?:\\n|$))`,
    ],
  },
  movedAway: {
    before: [
      `\\b(?:moved?|reschedul(?:ed?)|rearranged?|put back|brought forward)\\b${upTo(60, 'to')}\\bfrom (?:the )?`,
      '\\b(?:need|have|has|had|going) to (?:reschedule|rearrange|move) (?:your |our |the )?',
    ],
    after: [
      `${ITS_CLAUSE}${HAS_BEEN} (?:moved|delayed|rescheduled|rearranged|put back|pushed back|brought forward)\\b(?! (?:\\w{1,9} )?(?:to|from|in|into|by|rooms?|venues?)\\b|\\s{1,2}(?:in|out|on)\\w)`,
    ],
  },
  moveJoint: {
    within: [
      `^(?!.{0,70}\\b(?:and|but|so|since) (?!it|this|that|has|is|was|now|will now))[^.!?\\n]{0,70}(?:\\b(?:to|until|${NOW})|(?:rescheduled|rebooked) for|→|⇒|[-=]>)\\s{0,3}$`,
    ],
  },
  moveVerb: {
    before: [
      `\\b${MOVE_VERB}\\b(?! house| home| in\\b| out)(?:(?! so )[^.!?]){0,120}`,
      `\\b${NOW} `,
    ],
  },
  announcesChange: { within: [`\\b(?:${MOVE_VERB}|new date|correction)\\b`] },
  deadline: {
    before: [
      '\\b(?:(?:pay|reply|respond|rsvp|confirm|return|know)\\b[a-z ]{0,20} (?:by|before)|due|deadline|expires):? ',
    ],
  },
  declined: {
    before: [
      "\\b(?:can'?t|cannot|can no longer|(?:won'?t|will not) be able to|unable to) (?:make|do|come|attend|manage)(?: it)?(?: on)? ",
    ],
    after: [" (?:doesn'?t|does not|won'?t|no longer) (?:work|suit)|(?:(?: is|'s) no| isn'?t) good"],
  },
  done: {
    before: [
      '\\b(?:order|purchase|transaction|payment|invoice|statement|bill|billing|issue|receipt|report|posting|create|creation|request) date ?:?\\s{1,9}',
      '\\bthank(?:s| you)(?: [a-z]{2,5}){0,2} for [a-z]{2,12}ing (?:(?!for |to )[a-z]{1,9} ){0,3}',
      '\\b(?:as of|as at|dated|(?:receipt|summary|statement|report|digest) (?:for|from)):? ',
      '\\b(?:[a-z]{2,12}ed(?<!scheduled|expected|estimated|planned|booked|confirmed|reserved|invited|closed|moved|eed|required|delayed|arranged|excited)|made|sent|paid|taken)\\b' +
        upTo(40, 'and|for|to|by|until|will|is|are|arriv\\w{1,3}') +
        "(?<!(?:\\b(?:will|would|be|being|is|are|get|gets)|'ll|'d)\\b[^.!?\\n]{0,50})",
    ],
    after: [",? (?:i|we|you)(?:'ve| have)? [a-z]{2,12}ed(?<!eed)\\b"],
  },
  accountedPeriod: {
    before: ['\\b(?:period|cycle)(?: covered)?:? {1,9}(?:from )?'],
  },
  cancelsAll: {
    within: [
      'cancell?(?:ed(?<!\\b(?:be|not|if) \\w{8,9})|ation(?: confirm| of\\b| notice|(?<=(?:of|your) \\w{11,12})))(?<!^\\s{0,9}re:.{0,300})',
    ],
  },
  bookingField: {
    before: [
      '(?:^|\\n)\\W{0,4}(?:[a-z]{1,12} )?(?:dates?|when|day|time|check[ -]?(?:in|out)|arriv[a-z]{1,3}|depart[a-z]{0,3}|leave|return|outward|outbound|pick-?up)(?: (?:and|&) time)?:?\\s{1,9}',
    ],
  },
  stands: {
    before: [
      "\\b(?:until|till|through|by|before|refund\\w{0,2}|new|next|instead|rebook\\w{0,2}|resum\\w{1,3}|still|now|see you|make-?up|ends?|back|arrives?|rest of|(?:i|we)'ll)\\b[^.!?\\n]{0,40}",
    ],
    after: [
      `${SENTENCE}{0,40}\\b(?:instead|still|as planned|as usual|unchanged|go(?:es|ing)? ahead)\\b`,
    ],
  },
};
