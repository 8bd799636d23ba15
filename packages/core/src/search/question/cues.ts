// Words that say how a question is meant. They are matched against normalised text.

export const SCHEDULE_WORDS =
  /\b(?:plans|planned|sched\w+|agenda|calend[ae]r)\b|予定|よてい|スケジュール|すけじゅーる|日程|用事/g;

/** With a range and nothing else, these ask what is on. */
export const WHAT_IS_ON =
  /\b(?:what(?:['’]?s)?|anything|something|happening|going on|coming up|upcoming|plan|appointments?|events?|busy|free|doing|to ?do|due|on)\b|(?:何|なに|なん)(?:か|が|を)?(?:あ[るりっ]|す[るれ]|や[るれ])?|どう(?:なって(?:い?る)?)?|どんな感じ|やること|すること|イベント|行事|空いて(?:い?る)?|暇|忙しい/g;

export const ARRIVAL_WORDS =
  /\b(?:came(?: in)?|arrived|received|sent|wrote|(?:e-?)?mailed|(?<!have (?:i|we) )got(?! (?:on|planned|going)))\b|(?<=\b(?:did|has|have)\b.{1,60})\b(?:come(?: in)?|arrive|receive|get|send|write|say|e-?mail)\b|届い(?:た|てい?[たる])|とどいた|届きました|来(?:た|てい?[たる]|ました)|(?<![てで])きた|受信(?:した)?|受け取った|もらった|送(?:られて|って)(?:きた|来た|くれた)|送られた|くれた/g;

/** "Yesterday's mail" is the mail that came yesterday, but "mail about yesterday" is not. */
export const MAIL_ITSELF =
  /\b(?:e-?mails?|mails?|messages?|inbox)\b(?! +(?:about|regarding|mention))|(?:^|[ の])メール/;

const NAME = '[^\\s,?!、。]+';
const UNTIL_NEXT_CLAUSE = `${NAME}(?: +(?!(?:about|regarding|re|on|in|for|with|to|that|at|and|say|says|said|is|was)\\b)${NAME}){0,2}`;

/** Each captures who may be the sender; the index then confirms it. */
export const SENDER_PATTERNS = [
  new RegExp(
    `\\b(?:from|sent by)[: ] *(?:(?:the|my|our|mrs?|ms|dr)\\.? +)?(${UNTIL_NEXT_CLAUSE})`,
    'i',
  ),
  /\b(?:did|has) +(?:(?:the|my|our|mrs?|ms|dr)\.? +)?(\S+(?: \S+){0,2}?) +(?:send|sent|say|write|e-?mail|tell|ask)\b/i,
  /(\S+) +(?:sent|wrote|e-?mailed)\b/i,
  /(\S+?)['’]s +(?:e-?mails?|mails?|messages?)\b/i,
  /([^\s、。のはがをに]+?)(?:さん|さま|様|くん|君|ちゃん|先生)? ?(?:から|より)/,
  /([^\s、。のはがをに]+?)(?:さん|様|くん|ちゃん|先生)(?:のメール|が送)/,
  /([\w.+-]+@[\w.-]+)/,
];

export const HONORIFIC = /(?:さん|さま|様|くん|君|ちゃん|先生)(?= ?(?:から|より|の|が|に|と|は))/g;

export const QUOTED_PHRASE = /["“”]([^"“”]+)["“”]|[「『]([^」』]+)[」』]/g;

/** A range after one of these is what the mail is about, even beside "sent". */
export const ABOUT = /\b(?:about|for|regarding) +$/i;
export const ASKS_AMOUNT =
  /\bhow much\b|\b(?:cost|price|fee|total|amount)s?\b|いくら|値段|金額|費用|料金/;
export const ASKS_DATE = /\b(?:when|what (?:time|day|date))\b|いつ|何時|何日|何曜/;
