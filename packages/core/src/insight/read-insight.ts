import type { Fact, MailContent, Span } from '../model';
import { quotingOf } from '../text/quoting';
import { findDays } from './day-facts';
import { footersOf } from './footers';

/** What one mail says by itself, before it is linked to others. */
export interface Insight {
  quoted: Span[];
  footers: Span[];
  /** The subject's first, each in order. */
  facts: Fact[];
}

export function readInsight(mail: MailContent, locale: string): Insight {
  const quoting = quotingOf(mail.bodyText);
  return {
    quoted: quoting.quoted,
    footers: footersOf(mail.bodyText, quoting),
    facts: findDays(mail, quoting, locale),
  };
}
