/** Few enough to be searchable one round trip after their outlines. */
export const FIRST_BATCH = 20;
/** Each batch is this many times the last, up to `MAX_BATCH`. */
export const BATCH_GROWTH = 4;
/** Reading this many takes about as long as a round trip, which hides the next one. */
export const MAX_BATCH = 160;
/** Up to three batches are in memory: the first of a commit, the one being read, one arriving. */
export const MAX_BATCH_BYTES = 1_048_576;
