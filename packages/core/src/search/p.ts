export const P = {
  sn: 0,
  lg: 0,
  fill: 0.25,
  sw: 3,
  gap: 5,
  comp: 0.3,
  ctx: 0.25,
  pow: 1,
  delta: 0.5,
  bulk: 0.8,
  asks: 1.1,
  sender: 4,
  tail: 0.5,
  lone: 0.7,
  char: 0.25,
  oku: 0.5,
  rest: 0.15,
  hira: 0.5,
  kata: 1,
  k1: 1,
  b: 0.6,
  pivot: 1000,
  floor: 100,
  quoted: 0.9,
  near: 0.3,
  pair: 0.6,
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
  | 'sn'
  | 'lg'
  | 'fill'
  | 'sw'
  | 'gap'
  | 'comp'
  | 'ctx'
  | 'pow'
  | 'delta'
  | 'bulk'
  | 'asks'
  | 'sender'
  | 'tail'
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
