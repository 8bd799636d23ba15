/** Every weight of the ranking. docs/search.md gives the reasons. */
export const WEIGHTS = {
  /** What a part of the question counts for, where a whole word counts for 1. */
  part: {
    loneKanji: 0.7,
    kanaAfterWord: 0.5,
    /** A noun for what is wanted, as "number" is. */
    wantedNoun: 0.5,
    /** A kanji with the first letter of its ending, which tells 届く from 届け. */
    verb: 0.5,
    /** Filler, a compound's single kanji, and pairs that span a particle. */
    faint: 0.3,
  },

  /** What one use of a term counts for, by where it stands. */
  field: { subject: 3, sender: 2, recipients: 0.3, body: 1, quoted: 0.9, footer: 0, files: 1 },
  /** The share of a match's worth that comes from being there at all, however long the mail. */
  presence: 0.5,
  /** BM25's k1: how soon repeats stop counting. */
  saturation: 1,
  /** A use in the text counts for 1 in a short mail, and for half in one this much longer. */
  halvingLength: 500,

  /** The share of a word's worth that each kind of wording earns. */
  wording: { typed: 1, correction: 0.7, completion: 1 },
  /** For a longer form of a word that the mail also has as typed, and for a second guess. */
  unlikelyStandIn: 0.4,
  /** What each further wording of one word adds, as a share of its own worth. */
  furtherWording: 0.1,

  /**
   * Two words earn a share of the lesser one's worth again if at most `gap` terms part them. The pairs
   * of one word in kanji are neighbours anyway, so there it is less.
   */
  closeness: {
    spaced: { neighbours: { gap: 1, share: 1 }, sentence: { gap: 12, share: 0.3 } },
    unspaced: { neighbours: { gap: 5, share: 0.7 }, sentence: { gap: 50, share: 0.3 } },
  },

  /** How much of a word a mail covers, by the wording. A footer covers nothing. */
  covering: {
    typed: 1,
    correction: 1,
    completion: 1,
    synonym: 0.9,
    translation: 0.9,
    related: 0.75,
  },
  /**
   * The score is multiplied by the share of the question covered, to a power: this many divided by
   * the question's words, and no more than `most`. The fewer the words, the surer each is meant.
   */
  coveragePower: { words: 3, most: 1.5 },
  /** Keeps a mail that has a word only in its footer on the list. */
  leastCoverage: 0.001,
  /** What a word counts for in the question beside its rarity, so that a common one counts too. */
  anyWord: 6,
  /** What a promotion counts for in a word's rarity. Adverts repeat the words of everyday life. */
  promotionInRarity: 0.25,

  /** Factors for what a mail is, given what was asked. */
  promotion: { alone: 0.6, rivalled: 0.1, rivalCoverage: 0.7 },
  ownMail: 0.8,
  ownMailAskedFor: 5,
  hasFactAskedFor: { short: 1.3, long: 1.1 },
  hasFileAskedFor: 1.6,

  /** How well a mail fits the range: 1 for the spec's mention, which earns `rangeBonus`. */
  fit: { namesDay: 1, arrived: 0.6, periodInSubject: 1.8, periodInText: 0.3 },
  rangeBonus: 5,
  /** The score also grows by this share of the fit, so that the range counts in any mailbox. */
  rangeFactor: 0.6,

  /** A question with more words than this is long. */
  shortQuestion: 4,
  short: {
    /** The lexicon's wordings. A sentence says enough in its own words. */
    wording: { synonym: 0.9, translation: 0.6, related: 0.6 },

    namedPerson: { from: 1.6, to: 1.6, any: 1.15 },
    /** Factors for mail whose plans are ahead, or have been changed. */
    stillAhead: 1.2,
    changed: 0.9,
    /** The share of a changed mail's score that its change has at least. */
    inherited: 1,
    /** A mail ties with a better one if it has these shares of its aptness and its score. */
    tieInStory: { aptness: 0.85, score: 0.5 },
    tieForTimeWord: { aptness: 0.85, score: 0.5 },
  },
  long: {
    wording: { synonym: 0.5, translation: 0.4, related: 0.25 },

    namedPerson: { from: 1.1, to: 1.1, any: 1 },
    stillAhead: 1.05,
    changed: 1,
    inherited: 0.5,
    tieInStory: { aptness: 0.99, score: 0.9 },
    tieForTimeWord: { aptness: 0.99, score: 0.9 },
  },
  /** Unless a day is asked for, a change needs this share of the changed mail's aptness. */
  changeAptness: 0.7,
  /** A mail with less than this share of the best one's aptness is about something else. */
  onTopic: 0.5,
};
