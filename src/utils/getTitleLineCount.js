import {isFontScaleLarge} from './isFontScaleLarge';

/** Returns 2 at a large font scale, where one line would cut most titles short. */
export function getTitleLineCount() {
  return isFontScaleLarge() ? 2 : 1;
}
