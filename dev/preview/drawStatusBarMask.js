const PIXEL_RATIO = 3;
const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 11.5];

const WIFI_PATH =
  'M0-2.4a11.5 11.5 0 0 1 16 0l-1.5 1.6a9.3 9.3 0 0 0-13 0Z' +
  'M2.8.5a7.5 7.5 0 0 1 10.4 0l-1.5 1.6a5.3 5.3 0 0 0-7.4 0Z' +
  'M5.6 3.4a3.5 3.5 0 0 1 4.8 0L8 6Z';

const AIRPLANE_PATH =
  'M16 0c0-.7-.6-1.2-1.2-1.2h-4.3L6.6-7.4H5l2 6.2H2.7L1.5-2.7H.4L1.1 0 .4 2.7h1.1l1.2-1.5H7L5 7.4h1.6l3.9-6.2h4.3c.6 0 1.2-.5 1.2-1.2Z';

const BATTERY_PATH =
  'M3.5-6h16a3.5 3.5 0 0 1 3.5 3.5v5a3.5 3.5 0 0 1-3.5 3.5h-16A3.5 3.5 0 0 1 0 2.5v-5A3.5 3.5 0 0 1 3.5-6Z' +
  'M3.5-5A2.5 2.5 0 0 0 1-2.5v5A2.5 2.5 0 0 0 3.5 5h16A2.5 2.5 0 0 0 22 2.5v-5A2.5 2.5 0 0 0 19.5-5Z' +
  'M3.5-4H17v8H3.5A1.5 1.5 0 0 1 2 2.5v-5A1.5 1.5 0 0 1 3.5-4Z' +
  'M24-2a2.1 2.1 0 0 1 0 4Z';

/** Returns a data URL of the time, signal, connection and battery glyphs. */
export function drawStatusBarMask({width, height, hasCameraCutout, isOnline}) {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(0, hasCameraCutout ? 28 : 13);

  context.font = `${hasCameraCutout ? 16 : 14}px Inter-SemiBold`;
  context.fillText('9:41', hasCameraCutout ? 48 : 16, 5.5);

  context.translate(width - (hasCameraCutout ? 53 : 40), 0);
  context.fill(new Path2D(BATTERY_PATH), 'evenodd');
  context.translate(-23, 0);
  context.fill(new Path2D(isOnline ? WIFI_PATH : AIRPLANE_PATH));

  context.translate(-24, 0);
  context.globalAlpha = isOnline ? 1 : 0.3;
  SIGNAL_BAR_HEIGHTS.forEach((barHeight, index) =>
    context.roundRect(index * 4.7, 5.75, 3.2, -barHeight, 1),
  );
  context.fill();

  return canvas.toDataURL();
}
