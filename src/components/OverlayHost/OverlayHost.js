import {createContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** The ids of the visible sheets and dialogs, topmost last, and their setter. */
export const OverlayStackContext = createContext([[], () => {}]);

/**
 * Draws sheets and dialogs above `children`, which it hides from screen readers
 * meanwhile. Place it inside `ToastHost`, so that toasts stay on top.
 */
export function OverlayHost({children}) {
  const overlayStack = useState([]);
  const [overlayIds] = overlayStack;
  return (
    <OverlayStackContext value={overlayStack}>
      <Portal.Host>
        <View
          aria-hidden={overlayIds.length > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
