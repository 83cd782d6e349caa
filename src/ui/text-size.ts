/** A font size or line height. Phones scale it by the member's text size setting. */
export const textSize = (points: number): number => points;
