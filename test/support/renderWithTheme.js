import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';

import {OverlayHost} from '../../src/components/OverlayHost/OverlayHost';
import {lightTheme} from '../../src/constants/theme';

function ThemeProviders({children}) {
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={lightTheme}>
        <OverlayHost>{children}</OverlayHost>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a presentational component, which needs no store. */
export function renderWithTheme(element) {
  return render(element, {wrapper: ThemeProviders});
}
