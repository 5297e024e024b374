import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * FlashList's row container, without the layout events that arrive after the row
 * was removed or recycled. FlashList throws on those when the list has shrunk:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({index, onLayout, ...viewProps}) {
  const mountedIndexRef = useRef(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (mountedIndexRef.current === index) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
