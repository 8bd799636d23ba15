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

function siteOf(written: string): FactAction | null {
  try {
    const hasScheme = /^[a-z][a-z+-]*:(?!\d)/i.test(written);
    const { protocol, href, hostname } = new URL(hasScheme ? written : `https://${written}`);
    return /^https?:$/.test(protocol) ? { kind: 'open', url: href, host: hostname } : null;
  } catch {
    // What is no address can still be copied.
    return null;
  }
}

/** Only a web page or a plain number: mail must not reach other apps, or dial a service code. */
export function actionFor(kind: TappableFact['kind'], written: string): FactAction | null {
  if (kind === 'link') return siteOf(written);
  if (kind !== 'phone') return null;
  // "+44 (0)20 …" is dialled without its 0.
  const number = written.normalize('NFKC').replace(/^(\+\d+\s*)\(0\)/, '$1');
  const [dialled = ''] = number.split(/[a-z]/i);
  return { kind: 'call', url: `tel:${dialled.replace(/(?!^\+)\D/g, '')}` };
}
