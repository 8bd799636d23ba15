/** How often each sign shows. Most show once or not at all. */
export type Signs<Sign extends string> = Partial<Record<Sign, number | boolean>>;

export function pointsOf<Sign extends string>(
  weights: Record<Sign, number>,
  signs: Signs<Sign>,
): number {
  let points = 0;
  for (const sign in signs) if (signs[sign]) points += weights[sign] * Number(signs[sign]);
  return points;
}
