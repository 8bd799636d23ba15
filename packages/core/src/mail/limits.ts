/** The most that is fetched of one message, and the most UTF-8 that is stored of its body. */
export const MAX_MESSAGE_BYTES = 262_144;

/** Leaves room for a subject that comes after a thousand recipients. */
export const MAX_HEADER_BYTES = 65_536;

/** The Content-* fields of one part. */
export const MAX_PART_HEADER_BYTES = 2048;

/** Each part lengthens the FETCH command, which should stay near 1,000 bytes. */
export const MAX_FETCHED_PARTS = 16;

/** Every level scans its content again. Real mail stays under ten. */
export const MAX_MIME_DEPTH = 20;

/** Parts of one raw message that are looked at. An empty part costs its sender five bytes. */
export const MAX_MIME_PARTS = 500;

/** Of a References field, which grows with every reply. */
export const MAX_REFERENCES = 20;

/** Of a header that tells bulk mail. The rest is a tracking token. */
export const MAX_BULK_HEADER_LENGTH = 100;

/** Starts kept of one invitation: a year of a daily series. */
export const MAX_STARTS = 366;

/** Work on the rules of one calendar's events, and again of its zones. A daily series that began ten years ago takes about half. */
export const MAX_REPETITION_STEPS = 10_000;

/** Days, months and hours that one rule names. Each multiplies the work of a step. */
export const MAX_RULE_VALUES = 40;

/** Different events in one calendar, such as the legs of a journey, and their zones. */
export const MAX_CALENDAR_EVENTS = 20;
export const MAX_CALENDAR_ZONES = 20;
