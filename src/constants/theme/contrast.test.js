import {darkTheme, lightTheme, toneRoles} from '.';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant', 'surfaceRaised'].flatMap(
    background =>
      [
        'onSurface',
        'onSurfaceBody',
        'onSurfaceVariant',
        'onPrimaryContainer',
      ].map(text => [text, background]),
  ),
  ...['background', 'surface'].flatMap(background =>
    ['primary', 'success', 'warning', 'error'].map(text => [text, background]),
  ),
  ...Object.values(toneRoles).map(({content, container}) => [
    content,
    container,
  ]),
  ...[1, 2, 3, 4, 5, 6].map(number => ['onPrimary', `routeColor${number}`]),
  ...['primary', 'success', 'error'].map(fill => ['onPrimary', fill]),
  ['onSuccess', 'success'],
  ['onError', 'error'],
  ['onBrandSurface', 'brandSurface'],
  ['onSurfaceVariant', 'outlineVariant'],
  ['onSurfaceVariant', 'primaryContainer'],
];

const GRAPHIC_PAIRS = [
  ['outline', 'surface'],
  ['outline', 'surfaceVariant'],
  ['warningAccent', 'surface'],
];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_, {colors}) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (text, background) => {
    expect(
      computeContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)(
    '%s graphics on %s reach 3:1',
    (graphic, background) => {
      expect(
        computeContrastRatio(colors[graphic], colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
