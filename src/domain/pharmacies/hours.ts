const WEEK = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** One line for each `;` part. Days in a row with the same hours share a line; any other text is kept as it is. */
export function hoursLines(hours: string): string[] {
  const runs: { first?: string; last?: string; text: string }[] = [];
  for (const part of hours.split(';').map((text) => text.trim())) {
    const [, day, text = part] = /^(\w{3}) (\d.*|Closed)$/.exec(part) ?? [];
    const previous = runs.at(-1);
    const dayBefore = WEEK[WEEK.indexOf(day ?? '') - 1];
    if (dayBefore && previous?.last === dayBefore && previous.text === text)
      previous.last = day;
    else if (part) runs.push({ first: day, last: day, text });
  }
  return runs.map(({ first, last, text }) =>
    first ? `${first === last ? first : `${first}–${last}`} ${text}` : text,
  );
}
