import {drawStatusBarMask} from './drawStatusBarMask';

/**
 * React Native's StatusBar does nothing in a browser, so the glyphs mask a
 * backdrop filter that turns black or white against whatever the app draws.
 */
export function SystemBars({width, insets, hasCameraCutout, isOnline}) {
  const height = insets.top;
  const maskUrl = drawStatusBarMask({width, height, hasCameraCutout, isOnline});
  return (
    <div className="system-bars" aria-hidden>
      <div
        className="status-bar"
        style={{height, maskImage: `url(${maskUrl})`}}
      />
      {hasCameraCutout && <div className="camera-cutout" />}
      <div className="home-bar" />
    </div>
  );
}
