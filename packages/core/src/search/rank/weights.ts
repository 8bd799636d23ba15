/** Every weight of the ranking. docs/search.md gives the reasons. */
export const WEIGHTS = {
  /** What one use of a term counts for, by where it stands. */
  field: { subject: 3, sender: 2, recipients: 0.3, body: 1, quoted: 0.9, footer: 0, files: 1 },
  /** The share of a match's worth that comes from being there at all, however long the mail. */
  presence: 0.5,
  /** BM25's k1: how soon repeats stop counting. */
  saturation: 1,
  /** A use in the text counts for 1 in a short mail, and for half in one this much longer. */
  halvingLength: 700,
  /** Enough to list a mail that has a word only in its footer, after all others. */
  footerOnly: 0.001,

  /** The share of a word's worth that each kind of wording earns. */
  wording: {
    typed: 1,
    correction: 0.7,
    completion: 1,
    synonym: 0.75,
    translation: 0.6,
    related: 0.55,
  },
  /** For a longer form of a word that the mail also has as typed, and for a second guess. */
  unlikelyStandIn: 0.4,
  /** What each further wording of one word adds, as a share of its own worth. */
  furtherWording: 0.1,

  /** Two words earn this share of the lesser one's worth again, by how they stand. */
  neighbours: 1,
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
    related: 0.75,
  },
  coveringQuoted: 0.95,
  /** What a word counts for in the question beside its rarity, so that a common one counts too. */
  anyWord: 3,
  /** What a promotion counts for in a word's rarity. Adverts repeat the words of everyday life. */
  promotionInRarity: 0.25,

  /** Factors for what a mail is, given what was asked. */
  promotion: { askedFor: 1, alone: 0.6, crowding: 1 },
  ownMail: 0.8,
  ownMailAskedFor: 5,
  hasFactAskedFor: { short: 1.3, long: 1.1 },
  hasFileAskedFor: 1.6,

  /** How well a mail fits the range: 1 for the spec's mention, which earns `rangeBonus`. */
  fit: { namesDay: 1, arrived: 0.6, periodInSubject: 1.2, periodInText: 0.3 },
  rangeBonus: 5,
  /** The score also grows by this share of the fit, so that the range counts in any mailbox. */
  rangeFactor: 0.6,

  /** A question with more words than this is long. */
  shortQuestion: 4,
  short: {
    /** The score is multiplied by the share of the question covered, to this power. */
    coveragePower: 1.5,
    namedPerson: { from: 1.6, to: 1.6, any: 1.15 },
    /** Factors for mail whose plans are ahead, are over, or have been changed. */
    stillAhead: 1.2,
    over: 1,
    changed: 0.9,
    /** The share of a changed mail's score that its change has at least. */
    inherited: 1,
    /** A mail ties with a better one if it has these shares of its aptness and its score. */
    tieInStory: { aptness: 0.85, score: 0.5 },
    tieInAll: { aptness: 0.9, score: 0.8 },
    tieForTimeWord: { aptness: 0.85, score: 0.5 },
  },
  long: {
    coveragePower: 0.5,
    namedPerson: { from: 1.1, to: 1.1, any: 1 },
    stillAhead: 1.05,
    over: 1,
    changed: 1,
    inherited: 0.5,
    tieInStory: { aptness: 0.99, score: 0.9 },
    tieInAll: { aptness: 1, score: 1 },
    tieForTimeWord: { aptness: 0.99, score: 0.9 },
  },
  /** Unless a day is asked for, a change needs this share of the changed mail's aptness. */
  changeAptness: 0.7,
};
