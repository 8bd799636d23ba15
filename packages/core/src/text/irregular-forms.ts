/** Forms that no suffix rule reaches, after their plain word. */
export const IRREGULAR_FORMS: readonly string[][] = `
  begin began begun, break broke broken, bring brought, build built, buy bought, catch caught,
  child children, choose chose chosen, come came, draw drew drawn, drive drove driven, eat ate eaten,
  fly flew flown, foot feet, forget forgot forgotten, freeze froze frozen, get got gotten,
  give gave given, go goes went gone, grow grew grown, hear heard, hold held, keep kept,
  know knew known, leave left, lend lent, lose lost, make made, man men, meet met, mouse mice,
  pay paid, ride rode ridden, run ran, say said, see seen, sell sold, send sent, speak spoke spoken,
  spend spent, steal stole stolen, swim swam, take took taken, teach taught, tell told,
  think thought, tooth teeth, wear wore worn, wife wives, withdraw withdrew withdrawn, woman women,
  write wrote written, bus buses, knife knives, shelf shelves, die dying, lie lying, tie tying`
  .split(',')
  .map((forms) => forms.trim().split(' '));
