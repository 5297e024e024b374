import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

/** Below the height of a small phone, and above what a keyboard leaves of a large one. */
const MIN_EXPANDED_HEIGHT = 620;

/**
 * A screen that stays above the keyboard.
 *
 * @param {object} props
 * @param {string} props.backgroundColor
 * @param {(isCollapsed: boolean) => React.ReactNode} props.children `isCollapsed`
 *   is true while the remaining height has no room for decoration.
 */
export function KeyboardAwareFrame({backgroundColor, children}) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor}]}>
      <View
        style={styles.fill}
        onLayout={event =>
          setIsCollapsed(event.nativeEvent.layout.height < MIN_EXPANDED_HEIGHT)
        }>
        {children(isCollapsed)}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
