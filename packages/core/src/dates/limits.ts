/** A longer span is a term, such as a contract's, and only its two ends are days to list. */
export const MAX_SPAN_DAYS = 31;

/** Each day becomes a row in the database. A whole school calendar fits. */
export const MAX_DAYS_PER_MESSAGE = 500;

/** For each family of forms. Keeps a table of figures or a log from holding up an import. */
export const MAX_CUES = 1000;

/** Numbers that would give another year are codes. */
export const FIRST_YEAR = 1000;
export const LAST_YEAR = 2099;
