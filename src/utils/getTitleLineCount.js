import {PixelRatio} from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Returns 2 at a large font scale, where one line would cut most titles short. */
export function getTitleLineCount() {
  return PixelRatio.getFontScale() > LARGE_FONT_SCALE ? 2 : 1;
}
