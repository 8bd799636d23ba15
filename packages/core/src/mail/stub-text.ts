/** A longer text has something of its own to say, however long its links are. */
const MAX_STUB_LENGTH = 2000;
/** Besides the pointer, a stub may hold a title, a greeting and the sender's address. */
const MAX_OTHER_LENGTH = 120;

const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

const LINK = /<?https?:\/\/[!-~]+/g;
/** A cheap test that most mail fails. */
const POINTER_WORDS =
  'html browser online web text view display ブラウザ ウェブ テキスト 表示 ｈｔｍｌ'.split(' ');
const POINTER = anyOf(
  /\b(?:view|read|display|show|see|open|support|enabl|turn on|requir|need)[^\n]{0,60}\bhtml\b/,
  /\bhtml\b[^\n]{0,30}(?:mail|message|version|format|client|reader|viewer|only|part|content)/,
  /\b(?:view|read|open|see)(?: (?:it|this|(?:this|the|our|your) (?:e-?mail|message|newsletter)))? (?:online|on the web|in (?:a |your )?(?:web )?browser)/,
  /\b(?:web|online|browser) version/,
  /(?:trouble|problems?|difficulty|can.?t|cannot|unable to) (?:view|read|see|display)\w* (?:this|the) (?:e-?mail|message|newsletter)/,
  /\bno (?:plain[ -]?)?text (?:version|part|content)|\btext (?:version|part|content)[^\n]{0,30}(?:not |un)available/,
  /(?:html|ＨＴＭＬ)[^\n]{0,8}(?:メール|形式|版|対応|表示)/,
  /(?:ブラウザー?|(?:web|ウェブ)版?)[^\n]{0,4}(?:ご覧|表示|見る|閲覧|開)/,
  /表示(?:され|でき)ない(?:場合|方)|テキスト(?:版|形式)[^\n]{0,12}(?:ありません|ございません|おりません)/,
);
/** What goes with a pointer: how to follow it, and how to leave the list. */
const FILLER = anyOf(
  /\b(?:link|url|click|browser|unsubscribe|opt.out|preferences|privacy|copyright|rights reserved)\b/,
  /(?:receiv\w+ this|was sent (?:to|by)|mail (?:client|program|reader|software|app))|©/,
  /配信|こちら|下記|以下の|リンク|メールソフト|メーラー|送信専用|無断/,
);
const SENTENCE = /(?:\S+ ){3}\S+[.!?]$|[^。]{8}[。！？]$/;

/** Whether a plain part only says that the mail is in its HTML part, or on the web. */
export function isStub(text: string): boolean {
  if (text.length > MAX_STUB_LENGTH) return false;
  const words = text.replace(LINK, '\n');
  if (!words.trim()) return true;
  const lowered = words.toLowerCase();
  if (!POINTER_WORDS.some((word) => lowered.includes(word))) return false;
  const pieces = words
    .replace(/ ?\n(?=[a-z]|HTML\b)/g, ' ')
    .replace(/[.!?] |[。！？]/g, '$&\n')
    .split('\n');
  let points = false;
  let otherLength = 0;
  for (const piece of pieces) {
    if (POINTER.test(piece)) points = true;
    else if (!FILLER.test(piece)) {
      const other = piece.replace(/[-=_*─━]{3,}/g, '').trim();
      otherLength += other.length;
      if (otherLength > MAX_OTHER_LENGTH || SENTENCE.test(other)) return false;
    }
  }
  return points;
}
