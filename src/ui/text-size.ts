import { PixelRatio } from 'react-native';

/** A font size or line height. Phones scale it by the member's text size setting, up to the text's `maxFontSizeMultiplier`. */
export const textSize = (points: number, _mostGrowth?: number): number =>
  points;

/** Room for some words, which grows as they do. */
export const textWidth = (points: number): number =>
  points * PixelRatio.getFontScale();
