import { schemes } from './colors';

function luminance(hex: string): number {
  const [red, green, blue] = hex.match(/\w\w/g)!.map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]): number {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const across = (inks: string[], grounds: string[]) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

describe.each(Object.entries(schemes))('the %s scheme', (_, colors) => {
  const tones = Object.values(colors.tones);

  test('keeps text at a contrast of 4.5, also on gradients, which axe cannot judge', () => {
    const pairs = [
      ...across(
        [colors.text, colors.quiet],
        [colors.page, colors.card, colors.tray, ...tones.map(({ fill }) => fill)],
      ),
      ...tones.flatMap(({ ink, fill }) => across([ink], [fill, colors.page, colors.card])),
      ...across(
        [colors.onBar, colors.onBarQuiet, colors.accent],
        [colors.bar, colors.barLight, colors.barDeep],
      ),
      ...across([colors.onBar], [colors.solid, colors.alarm]),
      ...across([colors.onAccent], [colors.accent, colors.accentLight]),
    ];
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  });

  test("keeps a control's outline at 3 against its card", () => {
    expect(contrast([colors.outline, colors.card])).toBeGreaterThanOrEqual(3);
  });
});
