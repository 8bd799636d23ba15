/** dayjs formats. */
export const dates = {
  time: 'h:mm A',
  short: 'MMM D',
  shortWithYear: 'MMM D, YYYY',
  day: 'ddd, MMM D',
  dayWithYear: 'ddd, MMM D, YYYY',
  full: 'ddd, MMM D, YYYY [at] h:mm A',
  range: '{{from}} – {{to}}',
};
