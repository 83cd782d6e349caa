/** A font size or line height. Phones scale it by the member's text size setting, up to the text's `maxFontSizeMultiplier`. */
export const textSize = (points: number, _mostGrowth?: number): number =>
  points;
