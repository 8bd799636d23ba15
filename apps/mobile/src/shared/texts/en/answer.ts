export const answer = {
  ask: { device: 'Get a short answer', server: 'Ask your server' },
  device: 'Answered on this phone',
  server: 'Answered by your server',
  scripted: 'Scripted demo, not AI',
  waiting: { device: 'Reading your mail…', server: 'Asking your server…' },
  sources_one: 'Source',
  sources_other: 'Sources',
  closestMatch: 'Closest match',
  unverified: 'Not found in the mail: {{facts}}',
  reminder: 'Answers are summaries. Check important facts in the starred mail.',
  unavailable: 'AI answers unavailable: {{reason}}',
  reason: {
    notSupported: 'not supported here',
    turnedOff: 'AI is turned off on this device',
    downloading: 'the model is still downloading',
    disabled: 'turned off in Settings',
  },
  schedule: {
    title: 'Plans in your mail',
    note: 'Quoted exactly as written',
    none: 'No mail names a plan for these days.',
  },
};
