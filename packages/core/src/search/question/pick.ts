import { HAN } from '../../text/scripts';

/** Which of several like mails is meant. `previous` is the latest whose day has passed. */
export type TimePick = 'next' | 'latest' | 'previous' | 'first';

/** A time word before one of these is part of a name for something. */
const NOT_PICKING = {
  next: 'door|of kin|steps?|to|day|level|gen(?:eration)?|directory',
  last: 'names?|minute|chance|days?|orders|call|entry|resort|will|four|\\d|digits|of|for|until|long|in|at|on',
  previous: 'owners?|address(?:es)?|tenants?|employers?|names?|balance',
  first:
    'names?|class|aid|grade|floor|days?|birthday|dose|half|quarter|come|choice|of|and|st(?:reet)?|ave(?:nue)?|bank|national|direct|communion|edition|time buyers?|\\d',
};
const not = (word: keyof typeof NOT_PICKING): string =>
  `\\b${word}\\b(?![-'’]| +(?:${NOT_PICKING[word]})\\b)`;
/** 第2次の and 目次の are no 次の. */
const WORD_START = `(?<![${HAN}\\d])`;

const PICKS: [TimePick, RegExp][] = (
  [
    [
      'next',
      `(?<!\\b(?:from|to|at) +)${not('next')}(?: +time\\b)?|\\b(?:upcoming|forthcoming|soonest|coming up)\\b|` +
        `${WORD_START}(?:次回[のは]?|次[のはに](?![日年月週朝])|今度[のは]?|今後の|つぎの|こんどの|これからの)`,
    ],
    [
      'latest',
      `(?<!\\bat the )\\b(?:most recent(?:ly)?|latest|newest|recent(?:ly)?)\\b(?! +(?:i|we) can\\b)|` +
        `(?<!\\bhow long\\b.*)(?:${not('last')}|${not('previous')})(?= +\\S)(?: +time\\b)?|` +
        `(?:一番|いちばん|最も)(?:新しい|最近の?)|最新版?の?|さいしんの|ぜんかいの|直近の?|最近の?|前回[のは]?|最後[のに]|この[前間]の?|こないだの?|先日の`,
    ],
    [
      'first',
      `(?:\\bvery +)?${not('first')}(?= +\\S)(?: +(?:time|ever)\\b)?|\\b(?:earliest|oldest)\\b(?! +(?:i|we) can\\b)|` +
        '(?:一番|いちばん|最も)古い|(?:一番|いちばん)?最初[のに]?|さいしょの|初めての?|はじめての?|初回の',
    ],
  ] as const
).map(([pick, source]) => [pick, new RegExp(source, 'g')]);

const LOOKS_BACK = /\b(?:last|previous)\b|前回|ぜんかい|この[前間]|こないだ|先日|最後/;
/** The last bill may be due next week, but the last visit is over. "When is my visit" is the next. */
const OCCASION =
  /\b(?:appointments?|visits?|check-?ups?|flights?|trips?|stays?|lessons?|meetings?|haircuts?)\b|(?:医者|病院|美容院)(?![の代])|行った|受診|診察|[健検]診|フライト|飛行機|旅行|出張/;
/** A longer question says itself which one it means. */
const ASKS_WHEN_IT_IS = /\bwhen(?:['’]?s| is| are) +(?:my|our)(?: +\S+){1,2} *$/;

/** Takes the time word out of a normalised text. Alone, it is the word that is looked for. */
export function readPick(
  text: string,
  isAllThereIs: boolean,
): { pick: TimePick | null; rest: string } {
  for (const [pick, pattern] of PICKS) {
    const rest = text.replace(pattern, ' ');
    if (rest === text || (rest.trim() === '' && isAllThereIs)) continue;
    const isOver = pick === 'latest' && LOOKS_BACK.test(text) && OCCASION.test(text);
    return { pick: isOver ? 'previous' : pick, rest };
  }
  return { pick: ASKS_WHEN_IT_IS.test(text) && OCCASION.test(text) ? 'next' : null, rest: text };
}
