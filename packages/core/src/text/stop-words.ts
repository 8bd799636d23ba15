/** Never indexed. Words that are also names or nouns (May, Will, can) are not among them. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about am an and any are as at be been being but by could did do does doing for from had has
  have having he her here hers him his how i if in into is it its ll me my of on or our ours re s
  she should so t than that the their them then there these they this those to ve was we were what
  when where which who whom whose why with would you your yours`.split(/\s+/),
);
