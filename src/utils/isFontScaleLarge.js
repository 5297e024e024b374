import {PixelRatio} from 'react-native';

const LARGE_FONT_SCALE = 1.2;

export function isFontScaleLarge() {
  return PixelRatio.getFontScale() > LARGE_FONT_SCALE;
}
