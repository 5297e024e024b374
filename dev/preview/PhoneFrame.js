import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {SystemBars} from './SystemBars';

const SCREEN_SIZE = {width: 390, height: 844};
const FRAME_MARGIN = 48;
const MINIMUM_FRAMED_WINDOW = {width: 780, height: 520};
const MINIMUM_LARGE_PHONE_HEIGHT = 700;

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const SMALL_PHONE_INSETS = {...NO_INSETS, top: 24, bottom: 16};
const LARGE_PHONE_INSETS = {...NO_INSETS, top: 50, bottom: 26};

function calculateLayout({width, height, keepsSystemBars}) {
  if (
    width >= MINIMUM_FRAMED_WINDOW.width &&
    height >= MINIMUM_FRAMED_WINDOW.height
  ) {
    const screenHeight = Math.min(SCREEN_SIZE.height, height - FRAME_MARGIN);
    return {
      isFramed: true,
      frame: {x: 0, y: 0, width: SCREEN_SIZE.width, height: screenHeight},
      insets: LARGE_PHONE_INSETS,
    };
  }
  const phoneInsets =
    height < MINIMUM_LARGE_PHONE_HEIGHT
      ? SMALL_PHONE_INSETS
      : LARGE_PHONE_INSETS;
  return {
    isFramed: false,
    frame: {x: 0, y: 0, width, height},
    insets: keepsSystemBars ? phoneInsets : NO_INSETS,
  };
}

/** On a phone-sized window, `children` fill it and `controls` are not rendered. */
export const PhoneFrame = observer(function PhoneFrame({
  device,
  keepsSystemBars,
  controls,
  children,
}) {
  const {width, height} = useWindowDimensions();
  const {isFramed, frame, insets} = useMemo(
    () => calculateLayout({width, height, keepsSystemBars}),
    [width, height, keepsSystemBars],
  );

  return (
    <div className="preview" data-color-scheme={device.settings.colorScheme}>
      <div
        className={isFramed ? 'screen framed' : 'screen'}
        style={{width: frame.width, height: frame.height}}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        {insets !== NO_INSETS && (
          <SystemBars
            width={frame.width}
            insets={insets}
            hasCameraCutout={insets === LARGE_PHONE_INSETS}
            isOnline={device.settings.isOnline}
          />
        )}
      </div>
      {isFramed && controls}
    </div>
  );
});
