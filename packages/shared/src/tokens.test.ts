import { describe, expect, it } from 'vitest';

import { colorTokens, getToneColor, getToneTint, toneColorNames } from './tokens';

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hexColor.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(colorTokens))('the %s theme', (_scheme, colors) => {
  it.each(['background', 'sheet', 'card', 'input', 'accentTint', 'glowStart'])('has 4.5:1 text on %s', (surface) => {
    const textColorNames = ['text', 'link', ...Object.values(toneColorNames)];

    expect(textColorNames.filter((name) => getContrast(colors[name], colors[surface]) < 4.5)).toEqual([]);
  });

  it.each(Object.keys(toneColorNames))('has 4.5:1 text on the %s tint', (tone) => {
    const textColors = [getToneColor(colors, tone), colors.text, colors.link];

    expect(textColors.filter((color) => getContrast(color, getToneTint(colors, tone)) < 4.5)).toEqual([]);
  });

  it('has a 4.5:1 label on the accent', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
