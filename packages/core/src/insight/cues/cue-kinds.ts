export type CueKind =
  /** Makes its sentence boilerplate. */
  | 'boilerplate'
  /** Boilerplate that only mail sent in bulk has. */
  | 'optOut'
  /** Boilerplate in a row of links, but not in a sentence. */
  | 'footerLink'
  /** Seldom written but to sell, or to lure someone back to a site. */
  | 'offer'
  /** Common in adverts, and not rare elsewhere. */
  | 'pitch'
  /** Tells of the reader's own order, booking, bill or account. */
  | 'notice'
  /** Speaks to the members of a school, club or neighbourhood. */
  | 'community'
  /** A code may follow. */
  | 'codeLabel'
  | 'placeLabel'
  /** The writer cannot come, which cancels a plan between two. */
  | 'decline'
  /** An apology or an excuse. An hour just after it is likely to replace another. */
  | 'setback'
  | ChangeKind;

/** A `hint` is a word such as "now", which tells of a change only beside a fact. */
export type ChangeKind = 'cancel' | 'move' | 'correct' | 'hint';

/**
 * Phrases in plain form (lower case, half width), parted by commas. `(a|b)` is a choice, which may
 * be empty. Of English phrases that start at one word, only the longest counts.
 */
export type CueTable = Record<CueKind, string>;
