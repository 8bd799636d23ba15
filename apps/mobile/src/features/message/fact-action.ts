import type { Fact, Message, TextFact } from '@mailsearch/core';

export interface TappableFact extends TextFact {
  kind: 'amount' | 'code' | 'phone' | 'link';
}

const TAPPABLE: readonly Fact['kind'][] = ['amount', 'code', 'phone', 'link'];

/** In order and apart. */
export function tappableFacts({ facts }: Message, field: Fact['field']): TappableFact[] {
  return facts.filter(
    (fact): fact is TappableFact => fact.field === field && TAPPABLE.includes(fact.kind),
  );
}

/** Where a fact leads, once the owner asks for it. */
export interface FactAction {
  kind: 'call' | 'open';
  url: string;
  /** The site that would really open, which an address can disguise. */
  host?: string;
}

/** Only a web page or a plain number: mail must not reach other apps, or dial a service code. */
export function actionFor({
  kind,
  value,
}: Pick<TappableFact, 'kind' | 'value'>): FactAction | null {
  if (kind === 'phone' && /^\+?\d+$/.test(value)) return { kind: 'call', url: `tel:${value}` };
  if (kind !== 'link') return null;
  try {
    const { protocol, href, hostname } = new URL(value);
    return /^https?:$/.test(protocol) ? { kind: 'open', url: href, host: hostname } : null;
  } catch {
    // What is no address can still be copied.
    return null;
  }
}
