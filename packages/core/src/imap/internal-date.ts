const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DATE_TIME = /^ ?(\d\d?)-(\w{3})-(\d{4}) (\d\d:\d\d:\d\d) ([+-]\d\d)(\d\d)$/;

/** Turns ` 6-Jan-2027 09:00:00 +0900` into a UTC ISO string, by way of the ISO that Hermes reads. */
export function readInternalDate(text: string): string | null {
  const match = DATE_TIME.exec(text);
  if (!match) return null;
  const month = `${MONTHS.indexOf(match[2]!.toLowerCase()) + 1}`.padStart(2, '0');
  const day = match[1]!.padStart(2, '0');
  return new Date(`${match[3]}-${month}-${day}T${match[4]}${match[5]}:${match[6]}`).toJSON();
}
