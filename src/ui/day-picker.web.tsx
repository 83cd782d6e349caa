/** The native picker does not run in a browser, where dates are typed. */
export const DayPicker = (): null => null;
