import type { Person } from '../../model';

// What a mail says to be polite, which tells a row nothing.

const SALUTE = '(?:hi|hiya|hello|hey|dear|good (?:morning|afternoon|evening)|g.day)';
const GREETING = new RegExp(
  `^(?:${SALUTE}\\b[^,!:\\d\\n]{0,30}(?:[,!:]\\s*|$)|[^。、\\d\\n]{1,16}(?:様|さま|さん|殿|各位|へ)(?:\\s+|$))`,
  'i',
);
const BARE_NAME = /^([A-Z][a-z]{2,20})(?:[,:]\s*|$)/;
const COURTESY = new RegExp(
  [
    '^(?:many )?thanks?\\b(?! to\\b)[^,;]{0,60}$',
    '^(?:i |we )?hope (?:you|this|all|that)\\b[^,;]{0,50}$',
    '^(?:(?:kind|best|warm|with) )?(?:regards|wishes|best|cheers|love|sincerely|yours|warmly)\\b.{0,20}$',
    '^(?:sent from my|view (?:this|in|online|it)|having trouble|can.t see)\\b',
    '^(?:see|read|learn|find out) more\\W*$|^(?:shop|book|buy) now\\W*$|^(?:詳しく|詳細)はこちら',
    '^(?:\\S{1,14}[,、]|x+)$',
    'ありがとうござい|お世話にな|お疲れ(?:様|さま)|よろしくお願い|ご利用いただき|こんにち|こんばん|おはよう',
    '(?:下記|以下|次)の(?:とおり|通り|内容)|表示されない',
  ].join('|'),
  'i',
);
const INTRODUCTION = /(?:です|でございます|と申します)。?$|^the |^発行[:：]| team$/gi;

/** The length of the greeting that a piece opens with. */
export function greetingLength(piece: string, recipients: readonly Person[]): number {
  const [addressed = '', name = ''] = BARE_NAME.exec(piece) ?? [];
  const isRecipient = name !== '' && recipients.some((to) => to.name.split(/\W+/).includes(name));
  return isRecipient ? addressed.length : (GREETING.exec(piece)?.[0].length ?? 0);
}

/** Thanks, a sign-off, or the sender's name, which the row has already. */
export function isCourtesy(piece: string, senderName: string): boolean {
  const name = piece.replace(INTRODUCTION, '');
  return COURTESY.test(piece) || (name.length > 1 && senderName.includes(name));
}

/** What a signature follows. */
export function isSignOff(piece: string, senderName: string): boolean {
  return /^[A-Za-z .]{2,24},$/.test(piece) || (piece.length > 1 && senderName.includes(piece));
}
