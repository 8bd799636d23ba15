export const P = {
  lone: 0.7,
  char: 0.25,
  oku: 0.5,
  rest: 0.15,
  hira: 0.5,
  kata: 1,
  k1: 1,
  b: 0.6,
  pivot: 1000,
  floor: 250,
  quoted: 0.6,
  near: 0.3,
  pair: 0.2,
  window: 120,
  syn: 0.5,
  fix: 0.7,
  best: 60,
  multi: 0.7,
  subj: 0.3,
  common: 0.25,
  budget: 6000,
  ...JSON.parse(
    (globalThis as { process?: { env: Record<string, string> } }).process?.env.P ?? '{}',
  ),
} as Record<
  | 'lone'
  | 'char'
  | 'oku'
  | 'rest'
  | 'hira'
  | 'kata'
  | 'k1'
  | 'b'
  | 'pivot'
  | 'floor'
  | 'quoted'
  | 'near'
  | 'pair'
  | 'window'
  | 'syn'
  | 'fix'
  | 'best'
  | 'multi'
  | 'subj'
  | 'common'
  | 'budget',
  number
>;
