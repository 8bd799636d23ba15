// A fact's line or value is stored only where the body cannot give it back. SQLite makes that
// comparison itself, so it does not matter that it counts characters where a span counts units.

/** SQLite reads a whole body to cut it, which must stay cheap. */
const MAX_BODY_BYTES = 16_000;

function bodyBetween(start: string, end: string): string {
  return `(SELECT substr(body_text, ${start} + 1, ${end} - ${start}) FROM mail_body AS body
    WHERE body.serial = fact.serial AND octet_length(body_text) <= ${MAX_BODY_BYTES})`;
}

const LINE_IN_BODY = bodyBetween('line_start', 'line_end');
const VALUE_IN_BODY = bodyBetween('start', 'end');

/** SQL on a row named `fact`: what to store, and what to read. */
export const LINE_TO_STORE = `nullif(line_text, ${LINE_IN_BODY})`;
export const VALUE_TO_STORE = `nullif(value, ${VALUE_IN_BODY})`;
export const FACT_LINE = `iif(kind = 'day', coalesce(line_text, ${LINE_IN_BODY}), NULL)`;
export const FACT_VALUE = `iif(kind = 'day', NULL, coalesce(value, ${VALUE_IN_BODY}))`;
