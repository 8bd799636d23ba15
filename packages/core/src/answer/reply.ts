import { z } from 'zod';
import { normalize } from '../text/normalize';
import { tidySpaces, toPlainText } from './plain-text';
import { shortId, takeSourceIds } from './source-ids';
import { clip } from './clip';

export interface Reply {
  text: string;
  /** Indexes into the offered messages, in the order named. */
  sources: number[];
}

export interface Offer {
  /** The ids of all results. Only the first `excerpts.length` were offered. */
  messageIds: string[];
  excerpts: string[];
}

/** Several times what the 256 tokens of a device model's reply come to. */
const MAX_REPLY_LENGTH = 8000;
const MAX_SHOWN_LENGTH = 1200;

/** Apple's model gives some refusals as ordinary text. */
const REFUSAL =
  /^[^.]{0,40}(?:\. [^.]{0,20})?\bI(?: can['’]t| cannot| won['’]t|(?: am|['’]m) (?:unable|not able) to) (?:help|assist|comply|fulfill?)|^(?:申し訳|すみません).{0,40}(?:お手伝い|お応え|対応)(?:でき|いたしかね|することはでき)/i;
const ANSWER_LABEL = /^(?:answer|回答|答え) ?[:：] ?/i;

const ids = z.array(z.union([z.string(), z.number()])).nullish();

/** What a server replies, and what some models write although asked for prose. */
export const structuredReply = z.object({
  answer: z.string().nullable(),
  sourceIds: ids,
  source_ids: ids,
  sources: ids,
});

/** In the form that the prompt asks for, so that one reader serves models and servers. */
export function asProse(reply: z.infer<typeof structuredReply>): string {
  const named = reply.sourceIds ?? reply.source_ids ?? reply.sources ?? [];
  const text = clip(reply.answer ?? '', MAX_REPLY_LENGTH / 2);
  return named.length === 0 ? text : `${text}\nSources: ${named.join(', ')}`;
}

function unwrapJson(reply: string): string {
  const json = /^\s*(?:```\w*\s*)?(\{[^]*\})[\s`]*$/.exec(reply)?.[1];
  if (!json) return reply;
  try {
    return asProse(structuredReply.parse(JSON.parse(json)));
  } catch {
    return reply;
  }
}

function shortenFullIds(reply: string, messageIds: readonly string[]): string {
  return messageIds.reduce((text, id, index) => {
    if (!text.includes(id)) return text;
    const escaped = id.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return text.replace(new RegExp(`(?<!\\w)${escaped}(?!\\w)`, 'g'), `[${shortId(index)}]`);
  }, reply);
}

/** Null for a refusal, and when nothing is left to show. */
export function readReply(reply: string, { messageIds, excerpts }: Offer): Reply | null {
  const mailWords = new Set(normalize(excerpts.join(' ')).match(/[a-z\d]+/g));
  const prose = shortenFullIds(unwrapJson(reply.slice(0, MAX_REPLY_LENGTH)), messageIds);
  const taken = takeSourceIds(toPlainText(prose), (word) => mailWords.has(word));
  const text = tidySpaces(taken.text).replace(ANSWER_LABEL, '');
  const sources = [...new Set(taken.indexes)].filter((index) => index in excerpts);
  if (text === '' || (sources.length === 0 && REFUSAL.test(text))) return null;
  return { text: clip(text, MAX_SHOWN_LENGTH), sources };
}
