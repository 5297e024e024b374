import {observer} from 'mobx-react-lite';
import {useContext, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ToastHost} from './components/ToastHost/ToastHost';
import {darkTheme, lightTheme} from './constants/theme';
import {ApplicationContext} from './hooks/useApplication';
import {RootNavigator} from './navigation/RootNavigator';
import {RecoveryScreen} from './screens/application/RecoveryScreen';

/** Measures the safe area, unless a host above the app already provides it. */
function SafeAreaBoundary({children}) {
  return useContext(SafeAreaInsetsContext) ? (
    children
  ) : (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  );
}

/** Runs `application`, an `ApplicationStore`, and provides it with the theme. */
export const ApplicationRoot = observer(function ApplicationRoot({
  application,
}) {
  const isDark = application.theme.colorScheme === 'dark';

  useEffect(() => {
    application.start();
    return application.stop;
  }, [application]);

  return (
    <ApplicationContext value={application}>
      <GestureHandlerRootView>
        <SafeAreaBoundary>
          <PaperProvider theme={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ToastHost>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <RootNavigator />
              </ErrorBoundary>
            </ToastHost>
          </PaperProvider>
        </SafeAreaBoundary>
      </GestureHandlerRootView>
    </ApplicationContext>
  );
});
