import { darkPalette, lightPalette } from '@/theme/palette';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function flatten(layers) {
  return layers
    .map(channels)
    .reduce((under, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, i) => value * alpha + under[i] * (1 - alpha)),
    );
}

function luminance(layers) {
  const [r, g, b] = flatten(layers).map((c) =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

function contrast(text, ...ground) {
  const ratio = luminance([text]) / luminance(ground);
  return Math.max(ratio, 1 / ratio);
}

test('the measure is the one of WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, palette) => {
  const { page, raised, well, ink, muted, onFill } = palette;
  const tones = Object.values(palette.tones);
  const below = (least, pairs) => pairs.filter((pair) => contrast(...pair) < least);

  test('keeps text at 4.5:1 on every ground', () => {
    const texts = [ink, muted, ...tones.map((tone) => tone.text)];
    expect(
      below(
        4.5,
        texts.flatMap((text) => [page, raised, well].map((ground) => [text, ground])),
      ),
    ).toEqual([]);
  });

  test('keeps text at 4.5:1 on its tint', () => {
    const pairs = tones.flatMap(({ text, tint }) =>
      [page, raised].flatMap((ground) => [
        [text, ground, tint],
        [ink, ground, tint],
      ]),
    );
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('keeps labels at 4.5:1 on fills and gradients', () => {
    const fills = [
      ...tones.map((tone) => tone.fill),
      ...palette.actionGradient,
      ...palette.summaryGradient,
      ...palette.offlineGradient,
    ];
    expect(
      below(
        4.5,
        fills.map((fill) => [onFill, fill]),
      ),
    ).toEqual([]);
  });

  test('keeps the outline of a field at 3:1', () => {
    expect(
      below(3, [
        [palette.outline, page],
        [palette.outline, raised],
      ]),
    ).toEqual([]);
  });
});
