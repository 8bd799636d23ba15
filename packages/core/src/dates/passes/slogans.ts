import { ahead, behind, holdsAt } from '../../text/sticky';
import type { Reading, Source } from '../reading';

const SLOGAN_WORD = /^(?:today|tomorrow|今日|本日|明日|あした)$/;
const SALES_VERB =
  'order|buy|shop|call|join|subscribe|sign ?up|register|enrol+|apply|book|reserve|download|install|' +
  'try|get|start|visit|contact|donate|give|save|upgrade|switch|renew|claim|act|enter|discover|' +
  'explore|learn|find|grab|treat|become|create|request|redeem|check out|click|come and see|' +
  'unlock|enjoy|experience|transform|protect|refresh';
/** A clause that opens with such a verb. A "me" in it shows that a person is asking. */
const PITCH_BEFORE = behind(
  `(?:^|[\\n.!?:*>,-]|\\b(?:so|and|or|why not)) {0,3}(?:${SALES_VERB})\\b` +
    '(?:(?!\\b(?:me|my|i|him|her)\\b)[^.!?\\n]){0,70}',
);
const PITCH_AFTER = ahead(
  '(?<=today) ?(?:[.!?,*-]|\\r?\\n|$|(?:and|to|for|with|on)\\b|(?:at|from) (?!\\d\\d?(?!\\d)|noon))',
);
/** Today as the present age, and tomorrow as the future. */
const AGE_BEFORE = behind(
  '\\b(?:of|even|than) (?<!\\b(?:as|end|morning|evening|instead|because) of )',
  '\\b(?:market|world|in use|(?:built|designed|made) for|better|brighter|greener) ',
);
const AGE_AFTER = ahead(
  "'s (?:world|market|econom|societ|business|compet|fast|digital|modern|leader|technolog|youth|consumer)",
  'の(?:ため|自分|あなた|暮らし|社会)',
  '[をへ](?:つく|創|作|変え|支え|拓|ひら|もっと|の)',
);
const ADVERT_AFTER = ahead(
  "'s (?:top|headline|deal|news|special|tip|pick|issue|feature|stor)",
  ' only!',
  'から(?:始め|はじめ|使える|できる|あなたも)',
  'の(?:おすすめ|オススメ|運勢|一言|ひとこと|レシピ|ニュース|特集|目玉|お買い?得|特価|セール)',
  '限[定り]|こそ|だけの|がお得',
  'も(?:一日|1日|元気|素敵|良い|よい|お疲れ)',
);

/** "Order today!" and "the leaders of tomorrow" name no day. */
export function isSlogan({ kind, start, end }: Reading, { text }: Source): boolean {
  if (kind !== 'relative' || !SLOGAN_WORD.test(text.slice(start, end))) return false;
  if (holdsAt(AGE_BEFORE, text, start) || holdsAt(AGE_AFTER, text, end)) return true;
  if (holdsAt(ADVERT_AFTER, text, end)) return true;
  return holdsAt(PITCH_AFTER, text, end) && holdsAt(PITCH_BEFORE, text, start);
}
