/** Few enough to be searchable one round trip after their outlines. */
export const FIRST_BATCH = 20;
/** Each batch is this many times the last, up to `MAX_BATCH`. */
export const BATCH_GROWTH = 4;
/** Reading this many hides the next one's round trip, and they share the pages of one commit. */
export const MAX_BATCH = 320;
/** Two batches are in memory at a time: one being read, one arriving. */
export const MAX_BATCH_BYTES = 2_097_152;
