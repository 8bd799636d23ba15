import { describe, expect, test } from 'vitest';
import { darkColors, lightColors } from './colors';

const SURFACES = ['page', 'card', 'pressed', 'accentTint'];

const GROUNDS_OF_TEXT = {
  text: [...SURFACES, 'matchedWord', 'matchedDate', 'warningTint', 'dangerTint'],
  secondary: SURFACES,
  accentText: SURFACES,
  dangerText: [...SURFACES, 'dangerTint'],
  warningText: [...SURFACES, 'warningTint'],
  onFill: ['accentFill', 'accentFillPressed', 'dangerFill', 'dangerFillPressed'],
  card: ['text'],
  border: ['text'],
  onCurrentMatch: ['currentMatch'],
};

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries({ light: lightColors, dark: darkColors }))('%s', (_, colors) => {
  test.each(Object.entries(GROUNDS_OF_TEXT))('%s has a contrast of 4.5', (text, grounds) => {
    for (const ground of grounds) {
      const pair = [text, ground].map((role) => luminance(colors[role]) + 0.05);
      expect(Math.max(...pair) / Math.min(...pair), ground).toBeGreaterThanOrEqual(4.5);
    }
  });
});
