/** Tests a sticky pattern at one offset, so that the cost does not grow with the text. */
export function holdsAt(pattern: RegExp, text: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(text);
}

export function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

/** A sticky pattern for what comes after an offset. */
export function ahead(...choices: string[]): RegExp {
  return new RegExp(choices.join('|'), 'y');
}

/** A sticky pattern for what comes before an offset. */
export function behind(...choices: string[]): RegExp {
  return new RegExp(`(?<=${choices.join('|')})`, 'y');
}
