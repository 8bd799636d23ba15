/** A longer span is a term, such as a contract's, and only its two ends are days to list. */
export const MAX_SPAN_DAYS = 31;

/** Each date or span becomes a row in the database. Two years of a daily calendar fit. */
export const MAX_DATES_PER_MAIL = 1000;

/** Of what looks like a date, for each family of forms. Keeps a log from holding up an import. */
export const MAX_MATCHES = 5000;

/** Numbers that would give another year are codes. */
export const FIRST_YEAR = 1000;
export const LAST_YEAR = 2099;
