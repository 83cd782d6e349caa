import type { Reading } from '../shared/reading';

/** The states, DC, the territories, the freely associated states and the military post offices. */
const POSTAL_STATES = new Set(
  (
    'AL AK AZ AR CA CO CT DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND ' +
    'OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY DC AS GU MP PR VI FM MH PW AA AE AP'
  ).split(' '),
);

export function readPostalState(text: string): Reading<string> {
  const code = text.toUpperCase();
  return POSTAL_STATES.has(code)
    ? { value: code }
    : { problem: "Enter the state's two letters, like OH." };
}

/** Keeps the first five digits of a ZIP+4. */
export function readShippingZip(text: string): Reading<string> {
  const zip = /^(\d{5})([\s-]?\d{4})?$/.exec(text)?.[1];
  return zip ? { value: zip } : { problem: 'Enter a 5-digit ZIP code.' };
}

/** `480 Example Avenue, Apt 3, Dayton, OH 45402` */
export function formatAddress(address: {
  line1: string;
  line2: string | null;
  city: string;
  state: string;
  zip: string;
}): string {
  const { line1, line2, city, state, zip } = address;
  return [line1, line2, city, `${state} ${zip}`].filter(Boolean).join(', ');
}
