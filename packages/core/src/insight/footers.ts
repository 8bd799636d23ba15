import type { Span } from '../model';
import { lineAround } from '../text/lines';
import type { Quoting } from '../text/quoting';

/** In order, and never overlapping each other or quoted text. */
export function footersOf(body: string, { quoted }: Quoting): Span[] {
  const at = body.search(/unsubscribe|配信停止/i);
  return at < 0 || quoted.length > 0 ? [] : [lineAround(body, at)];
}
