import { constantFrom, double, integer, oneof, string } from 'fast-check';

/** Text that has broken parsers, databases and look-up tables. */
export const awkwardText = oneof(
  {
    weight: 3,
    arbitrary: constantFrom(
      ...['', ' ', '\t\r\n', 'a\0b', '\x1b[2J', '\ud800', 'a\udfffb', '\uFEFF'],
      ...['__proto__', 'constructor', "%' OR 1=1 --", '\\', '"', '../..', '%'],
      ...['İß', '\uFDFA'.repeat(90), '💊'.repeat(50), '١٢٣٤٥٦٧', '(((', '+'],
      ...['0', '-0', '-1', '0.0001', '2147483648', '999999999', '1e+99', 'NaN'],
      ...['9'.repeat(100), '9'.repeat(5000), 'a '.repeat(490), '12/00'],
      ...['2023-02-29', '2024-02-29', '0000-00-00', '0000-01-01', '0099-12-31'],
      ...['1880-01-01', '2199-12-31', '9999-12-31', '13/13/2013'],
    ),
  },
  { weight: 1, arbitrary: string({ unit: 'binary', maxLength: 20 }) },
);

const awkwardNumber = oneof(
  constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 63), 1e308, 5e-324),
  integer(),
  double({ noNaN: true, noDefaultInfinity: true }),
);

/** Any JSON value, or none. */
export const awkwardValue = oneof(
  { weight: 4, arbitrary: awkwardText },
  { weight: 1, arbitrary: awkwardNumber },
  {
    weight: 1,
    arbitrary: constantFrom(undefined, null, true, [], [[]], [null], {}),
  },
);
