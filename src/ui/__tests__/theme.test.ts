import { palette, tones } from '../theme';

function luminance(color) {
  const [r, g, b] = color.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** WCAG 2's ratio. */
function contrast(one, other) {
  const [dark, light] = [one, other].map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const below = (least, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(ink, ground) < least)
      .map((ground) => `${ink} on ${ground}`),
  );

const { page, card, paleTerracotta, ink, softInk, green, deepGreen } = palette;

test('every color of text has a contrast of 4.5 on every ground', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  const inks = [
    softInk,
    green,
    deepGreen,
    ...Object.values(tones).map((tone) => tone.ink),
  ];
  const grounds = [
    page,
    card,
    paleTerracotta,
    ...Object.values(tones).map((tone) => tone.tint),
  ];
  expect(below(4.5, inks, grounds)).toEqual([]);
  expect(below(4.5, [card], [green, ink])).toEqual([]);
});

test('outlines and the marks on a chart have a contrast of 3', () => {
  expect(
    below(3, [palette.outline, palette.terracotta], [page, card, palette.well]),
  ).toEqual([]);
});
