/** Every weight of the ranking. docs/search.md gives the reasons. */
export const WEIGHTS = {
  /** What one use of a term counts for, by where it stands. */
  field: { subject: 3, sender: 2, recipients: 1, body: 1, quoted: 0.9, footer: 0, files: 1 },
  /** The share of a match's worth that comes from being there at all, however long the mail. */
  presence: 0.5,
  /** BM25's k1: how soon repeats stop counting. */
  saturation: 0.6,
  /** A use in the text counts for 1 in a short mail, and for half in one this much longer. */
  halvingLength: 1000,
  /** Enough to list a mail that has a word only in its footer, after all others. */
  footerOnly: 0.001,

  /** The share of a word's worth that each kind of wording earns. */
  wording: {
    typed: 1,
    correction: 0.7,
    completion: 1,
    synonym: 0.6,
    translation: 0.5,
    related: 0.35,
  },
  /** For a longer form of a word that the mail also has as typed, and for a second guess. */
  unlikelyStandIn: 0.4,
  /** What each further wording of one word adds, as a share of its own worth. */
  furtherWording: 0.1,

  /** Two words earn this share of the lesser one's worth again, by how they stand. */
  neighbours: 0.6,
  sameSentence: 0.3,
  /** Terms between two words, in a script with spaces and in one without. */
  neighbourGap: { spaced: 1, unspaced: 5 },
  sentenceGap: { spaced: 12, unspaced: 50 },

  /** How much of a word a mail covers, by the wording and by where it stands. */
  covering: {
    typed: 1,
    correction: 1,
    completion: 1,
    synonym: 0.9,
    translation: 0.9,
    related: 0.6,
  },
  coveringQuoted: 0.85,
  /** The score is multiplied by the share of the question covered, to this power. */
  coverage: { short: 1.5, long: 0.5 },
  /** A question with more words than this is long. */
  shortQuestion: 4,
  /** What a word counts for in that share beside its worth, so that a common one counts too. */
  anyWord: 3,

  /** Factors for what a mail is, given what was asked. */
  promotion: 0.35,
  promotionAskedFor: 1,
  ownMail: 0.8,
  ownMailAskedFor: 2.5,
  hasFactAskedFor: 1.15,
  hasFileAskedFor: 1.6,
  namedPerson: { from: 1.6, to: 1.6, any: 1.15 },
  changed: 0.9,
  stillAhead: 1.15,

  /** How well a mail fits the range: 1 for the spec's mention, which earns `rangeBonus`. */
  fit: { namesDay: 1, arrived: 0.6, periodInSubject: 1.2, periodInText: 0.3 },
  rangeBonus: 5,
  /** The score also grows by this share of the fit, so that the range counts in any mailbox. */
  rangeFactor: 0.6,

  /** A mail ties with its story's best if it has these shares of its coverage and its score. */
  tie: { coverage: 0.95, score: 0.5 },
  /** The same, among all mail, for "next", "latest" and "first". */
  pickTie: { coverage: 0.95, score: 0.6 },
  /** The share of a changed mail's coverage with which its change goes before it. */
  changeCoverage: 0.5,
};
