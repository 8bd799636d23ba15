import type { Signs } from '../sign-names';
import {
  BILL,
  CLAUSE,
  MONTH,
  MOVE_VERB,
  PLANS,
  TIME_OF_DAY,
  SENTENCE,
  upTo,
  WEEKDAY,
} from './words';

/** The rest of a clause, unless it has a word that leads up to a date. */
const THEN = '(?:(?!\\b(?:on|by|from|until|due|before|of)\\b)[^.!?\\n\\d\\u3001-\\u9fff]){0,40}';
const PAST_VERB =
  'was|were|had|did|went|came|saw|met|spoke|got|took|sent|left|paid|bought|spent|' +
  '(?:announc|arriv|call|happen|report|discuss|receiv|talk|visit|attend|miss|order|enjoy|lov)ed|held|' +
  'thanks for|thank you for';
/** From here on, the verb before it no longer tells the date's tense. */
const NEW_CLAUSE =
  '\\b(?:and (?!\\w{3,6}day)|but |so (?!much)|about |expected |delivery |(?:he|she|they) |to (?:say|ask|confirm|check|remind|pick|collect|come|arrive|bring)\\b|(?:start|arriv|begin|open)(?:e?s|n?ing) )';
const GLAD_TO_HAVE_MET =
  '(?:lovely|great|good|nice|pleasure) (?:to (?:see|meet|talk|chat|catch up)|seeing|meeting (?:you|with)|talking|chatting|catching up)';
/** Wording that looks ahead, even after a verb in the past: "I bought tickets for Saturday". */
const LOOKS_AHEAD =
  'will|would|can|could|should|be|is|are|due|if|going|(?<!for )coming|hoping|wondering|thinking|planning|' +
  '(?:wants?|needs?|(?:agree|offer)(?:ed|ing)|promised) to|booking|reserving|tickets? (?:for|to)|a table';
const SALES_VERB =
  'order|buy|shop|call|join|subscribe|sign ?up|register|enrol+|apply|book|reserve|download|install|' +
  'try|get|start|visit|contact|donate|give|save|upgrade|switch|renew|claim|act|enter|discover|' +
  'explore|learn|find|grab|treat|become|create|request|redeem|check out|click|come and see|' +
  'unlock|enjoy|experience|transform|protect|refresh';
/** A clause that opens with such a verb. A "me" in it shows that a person is asking. */
const PITCH =
  `(?:^|[\\n.!?:*>,-]|\\b(?:so|and|or|why not)) {0,3}(?:${SALES_VERB})\\b` +
  upTo(70, 'me|my|i|him|her');
const KIND_WORD =
  '(?:great|good|nice|lovely|wonderful|fantastic|happy|fun|relaxing|blessed|beautiful|fabulous|brilliant|restful|awesome)';
/** Up to another time, which has its own part of the day. */
const SAME_EVENT = `(?:(?!\\d:\\d|\\d ?[ap]m)${SENTENCE}){0,60}`;
const EVENING =
  '\\b(?:(?:to)?night|evening|afternoon|arvo|dinner|supper|drinks|cocktails|happy hour|pub|after work)\\b';
const MORNING = '\\b(?:morning|breakfast|brunch|dawn|sunrise|overnight)\\b';

export const ENGLISH_SIGNS: Signs = {
  measure: {
    before: ['\\b(?:multipl|divid|reduc|[id][ne]creas|cut|shr[iu]nk)\\w{0,3} (?:\\w{1,9} )?by '],
    after: [
      '(?<=24/7)',
      '(?:st|nd|rd|th)s?\\b',
      '["″°%]',
      '[ -]?(?:cups?|tsps?|tbsps?|teaspoons?|tablespoons?|lbs?|pounds?|oz|ounces?|inch(?:es)?|in\\.|ft|' +
        'foot|feet|miles?|km|kg|[mc]m|ml|pints?|gallons?|lit(?:er|re)s?|acres?|stars|percent|' +
        'million|billion|price|of|(?<=1/[234] )off)\\b',
    ],
    // With a capital, these start the name of an event.
    afterAsWritten: [
      '[ -]?(?:(?:hour|hr|min|minute|day|week|month|year|star|point)s?|size|scale|length|full|done|' +
        'completed?|correct|right|wrong|remaining|majority|rating|score)\\b(?!:)',
    ],
  },
  count: {
    afterAsWritten: [
      '(?<=[a-z] \\d\\d?) (?:percent|million|billion|miles|people|times|days|weeks|months|years|hours|minutes)\\b(?!:)',
    ],
  },
  reference: {
    before: [
      '(?:\\b(?:order|number|no\\.|(?:policy|invoice|ticket|part) no|ref|reference|tracking|serial|code|id|sku|' +
        'isbn|po|account|item|model|part|tel|phone|fax|ext|version|ver|build|section|chapter)|#)[.:# ]{0,3}',
    ],
  },
  score: {
    before: [
      `\\b(?:rated|ratings?|scor(?:ed?|ing)|ratio|odds)\\b${THEN}`,
      '\\b(?:got|pages?|pp?\\.|step|slide|question|sizes?|ages?|years?|grades?|patch|episode|level|floor|' +
        'gate|rooms?|apt|flat|unit|lot|seats?|track|issue|vol|route|progress)[:. ]{1,2}',
    ],
  },
  rating: {
    before: [
      `\\b(?:rates?|g[ai]ves?|got|gets|earned|awarded|marks|stars?|overall|verdict|solid)\\b${THEN}`,
    ],
  },
  share: { before: ['(?:\\bonly|\\b(?<!(?:how|what) )about|\\bnearly|\\ban?|(?<![\\d:])\\d) '] },
  ingredient: { afterAsWritten: [' (?!(?:and|or|but|to)\\b)[a-z]', '[)\\]]'] },
  counted: {
    afterAsWritten: [
      ' (?:people|would (?:recommend|buy)|[a-z]{2,20}s(?<!ss|works|suits|sounds|looks|seems|starts|ends|is|as))\\b',
    ],
  },
  owned: { before: ['(?:^|\\n)\\W{0,4}', '\\b(?:the|our|your|my|all) '] },
  standsAlone: { before: ['(?:^|\\n)[ >*-]{0,4}', '\\b(?:is|be|do|about) '] },
  anyDate: {
    before: [
      '\\b(?:on|by|until|till|til|before|after|due|since|see (?:you|ya|u)|on for|(?:how|what) about) (?!sun (?!at |and |or )[a-z])',
      "(?:\\b(?:is|for|from|do|out|back|home|away|free|(?:arriv|leav)(?:es?|ing))|'s) (?=the \\d)",
    ],
    after: [
      ',? {0,2}(?:at \\d|(?:from |@ ?)?\\d{1,2}(?::\\d\\d|(?:\\.\\d\\d)? ?[ap]m))',
      '(?<=[a-z]) (?:morning|afternoon|arvo|evening|night)\\b',
    ],
  },
  numericDate: {
    before: [
      '\\b(?:from|for|through|starting|starts|ends|effective|expires|dated?|deadline|when|closed|arrives|you):? {1,3}',
    ],
    after: [
      ' (?:works|suits|is (?:fine|good|ok|best)|would (?:work|suit|be)|morning|afternoon|evening|night)\\b',
    ],
  },
  name: {
    before: ['\\b(?:black|cyber|good|happy|casual|super|giving|taco|palm|ash|usa) '],
    after: ['(?<=(?<!(?:this|next|last) )sunday) (?:school|times|best|roasts?)\\b'],
  },
  habit: {
    before: [
      `\\b(?:every|each) (?:other |(?:week|month),? on )?(?:${WEEKDAY}(?:, | and | or |/)){0,5}`,
      '\\b(?:weekly|monthly) on ',
      '\\b(?:an?|one|any|first|second|third|fourth|[1-4](?:st|nd|rd|th)) ',
    ],
  },
  routine: {
    after: [
      's\\b',
      ' (?:mornings|afternoons|evenings|nights)\\b',
      ' (?:of (?:each|every|the month)|(?:each|every) (?:week|month))',
    ],
  },
  openingHours: {
    before: ['\\b(?:hours|open|opening times|mon-fri)\\b(?:(?!\\bon\\b)[^.!?]){0,80}'],
  },
  hoursFollow: { after: ['[: ]{0,3}(?:[\\d:.]{1,5} ?(?:[ap]m)? ?(?:[-~]|to)|closed)'] },
  slogan: {
    // Today as the present age, and tomorrow as the future.
    before: [
      '(?:\\b(?:of|even|than) (?<!\\b(?:as|end|morning|evening|instead|because|rather) (?:of|than) )|' +
        '\\b(?:market|world|in use|(?:built|designed|made) for|better|brighter|greener) )(?=today|tomorrow)',
    ],
    after: [
      "(?<=today|tomorrow)(?: only!|'s (?:world|market|econom|societ|business|compet|fast|digital|modern|leader|" +
        'technolog|youth|consumer|top|headline|deal|news|special|tip|pick|issue|feature|stor|focus|edition))',
      '(?<=today)(?= ?(?:[.!?,*-]|\\r?\\n|$|(?:and|to|for|with|on)\\b|(?:at|from) (?!\\d\\d?(?!\\d)|noon)))' +
        `(?<=${PITCH}today)`,
    ],
  },
  smallTalk: {
    before: [
      "\\bhow(?: are| is|'s|'re) (?:you|things|it going|everyone|everything|life|the family)(?: all| both| guys)?(?: doing| feeling| going| keeping)?,? ",
      "\\bhow(?: is| was|'s) your ",
      `\\b(?:hav(?:e|ing)|had|wish(?:ing)? you(?: all)?) an? (?:very |really )?${KIND_WORD} (?:(?:day|rest of (?:your|the)) )?(?!\\w{1,9} at \\d)`,
      '\\b(?:beautiful|lovely|gorgeous|glorious) (?:day|weather) ',
      '\\b(?:enjoy(?:ing)? (?:the rest of )?|hope (?:that )?)your (?=[a-z]{6,9}(?: is| has| was|[.,!]|\\s*$|\\n| (?:morning|afternoon|evening|night)))',
      '\\b(?:(?:so|very|really|bit) (?:hot|cold|warm|chilly|sunny|wet|windy)(?: here)?|thinking of you) (?=today)',
      "\\bhope (?:that )?(?:you(?:'re| are)|all is|all's|everyone(?:'s| is)|this finds you) (?:all )?(?:doing |feeling |keeping )?(?:well|ok|okay|good|better) ",
      "\\b(?:(?:can|may) (?:i|we) help(?: you)?|thank (?:god|goodness) it's) ",
    ],
  },
  past: {
    before: [
      `\\b(?:${PAST_VERB}|${GLAD_TO_HAVE_MET})\\b(?!(?<='ve had|s had|have had) to )(?:(?!${NEW_CLAUSE})${CLAUSE}){0,50}`,
      '\\b(?:said|told|mentioned)(?: (?:to )?(?:me|us|you|him|her|them))?(?: on)? ',
      '\\bsince (?:the )?',
    ],
    after: ["(?:'s)?(?: \\w{1,12})? (?:was|were|went)\\b"],
  },
  future: {
    before: [
      `(?:\\b(?:${LOOKS_AHEAD})|'ll|'d|'ve got)\\b${CLAUSE}{0,50}`,
      "(?:\\b(?:to|(?<!thanks |thank you )for|until|till|by|before)|'s (?:on|off|shut|closed|open)) (?:this |the )?",
    ],
    after: ['(?: (?:morning|afternoon|evening|night))? (?:works|suits|is|will|would|off)\\b'],
  },
  next: { before: ['\\bnext '] },
  last: { before: ['\\blast '] },
  bill: { within: [`\\b${BILL}\\b`] },
  asksPast: {
    within: [
      `\\b(?:${PAST_VERB}|said|told|mentioned)\\b(?<!'ve got|have \\w{1,4} got)`,
      '\\b(?:e-?)?(?:mails?|messages)\\b',
      `\\bfrom ${MONTH}\\W{0,3}$`,
    ],
  },
  asksFuture: {
    within: [
      `\\b(?:will|upcoming|coming|going|due|book(?:ed|ings?)?|reserv\\w{1,7}|what'?s on|(?!e?-?mail|mess)${PLANS})\\b`,
    ],
  },
  weekdayJoint: {
    within: ['^(?:\\.| (?:morning|afternoon|evening|night))?[ ,(-]{0,3}(?:the |on )?$'],
  },
  listJoint: { within: ['^ ?(?:[,&]|,? ?and|,? ?or) ?$'] },
  spanJoint: {
    within: [
      `^${TIME_OF_DAY} {0,3}(?:--?|~|(?:\\r?\\n)?to|through|thru|till?|until)[ \\r\\n]{0,3}$`,
    ],
  },
  between: { before: ['\\bbetween (?:the )?'] },
  moveNotSpan: {
    before: [
      `\\b${MOVE_VERB}\\b(?:(?! so )[^.\\n]){0,90}\\bto\\s{1,3}`,
      '\\bpostpon[^.\\n]{0,90}\\buntil\\s{1,3}',
    ],
  },
  morning: {
    before: [`${MORNING}${upTo(30, 'then|and')}`],
    after: [` (?:\\w{1,9} ){0,2}${MORNING}`],
    within: [MORNING],
  },
  evening: {
    before: [EVENING + SAME_EVENT],
    after: [` (?:\\w{1,9} ){0,3}${EVENING}`],
  },
  eveningEvent: {
    within: [
      EVENING,
      '\\b(?:party|concert|gig|movie|film|theat(?:re|er)|barbecue|bbq|restaurant|book club|' +
        'table|reservation for \\w{1,5}|meal|pizza|curry|cinema|show|recital|quiz|choir|rehearsal|pt[ao]|babysit\\w{0,4})\\b',
    ],
  },
  earlyStart: {
    within: [
      '\\b(?:fl(?:y|ies|ights?)|airport|trains?\\b|bus\\b|ferry|taxi|depart|leav|arriv|board|set off|wake|alarm|shift|bins?\\b|open)',
    ],
  },
  timeLabel: {
    within: [
      '^\\W{0,4}(?:[a-z]{1,12} ){0,2}(?:time|when|start|begin|depart|leav|arriv|slot|window|doors|kick|pick|drop|check-?in|from|between|at\\b)[^\\d.!?]{0,30}$',
    ],
  },
  newTime: {
    before: [`\\b${MOVE_VERB} (?:from [\\d:.]{1,5} ?(?:[ap]m)? )?to |\\bnow (?:at )?|→ ?`],
  },
  timeRangeJoint: { within: ['^ ?(?:[-~]|to|and|until|till) ?$'] },
  since: { before: ['\\bsince '] },
  until: { before: ['\\b(?:until|till|by) '] },
  restOf: { before: ['\\brest of '] },
  weekOf: { before: ['\\b(?:week (?:of|commencing|beginning|starting)|w/c) '] },
  weekendOf: { before: ['\\bweekend of '] },
  closedRange: { within: ['~'] },
  rangeFiller: {
    before: [
      '\\b(?:(?:the )?(?:rest of|week(?:end)? of|week (?:commencing|beginning|starting))|w/c|earlier|later|since|until|till|between) ',
    ],
    after: ["(?:(?:'s|s'?)? (?:morning|afternoon|evening|night)(?:'?s)?|'s|s'?)(?![a-z])"],
  },
};
