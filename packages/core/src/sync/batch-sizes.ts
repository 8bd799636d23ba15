/** Few enough to be searchable one round trip after their outlines. */
export const FIRST_BATCH = 20;
/** Each batch is this many times the last, up to `MAX_BATCH`. */
export const BATCH_GROWTH = 4;
/** Reading this many takes about as long as a slow round trip, which hides the next one. */
export const MAX_BATCH = 160;
/** Two batches are in memory at a time: one being read, one arriving. */
export const MAX_BATCH_BYTES = 1_048_576;

/** One transaction's worth: a search waits for it, and in Node it holds the thread. */
export const MAX_COMMIT = 128;
export const MAX_COMMIT_CHARACTERS = 131_072;
/** Pending UIDs written by one statement. */
export const MAX_UIDS_PER_INSERT = 10_000;

/** Messages taken from a folder before the others get a turn; a switch costs three round trips. */
export const SHARED_TURN = 512;
/** With no other folder waiting, this only bounds the list of UIDs in memory. */
export const LONG_TURN = 8192;
