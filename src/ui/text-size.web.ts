/** In rem, so that text follows the browser's font size. React Native's types know only numbers here. */
export function textSize(points: number, mostGrowth?: number): number {
  const size = `${points / 16}rem`;
  return (mostGrowth
    ? `min(${size}, ${points * mostGrowth}px)`
    : size) as unknown as number;
}

export const textWidth = textSize;
