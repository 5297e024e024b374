// First, so that every module sees the globals that Expo installs (fetch, URL).
import 'expo';
import {AppRegistry, Platform} from 'react-native';
import {name as appName} from './app.json';
import {appStateMonitor} from './src/adapters/appStateMonitor';
import {cacheDatabase} from './src/adapters/cacheDatabase';
import {CalendarPicker} from './src/adapters/CalendarPicker';
import {clock} from './src/adapters/clock';
import {colorSchemeProvider} from './src/adapters/colorSchemeProvider';
import {connectivityMonitor} from './src/adapters/connectivityMonitor';
import {createUuid} from './src/adapters/createUuid';
import {fileTransfer} from './src/adapters/fileTransfer';
import {locationProvider} from './src/adapters/locationProvider';
import {HasMapsApiKeyContext, MapRenderer} from './src/adapters/MapRenderer';
import {preferenceStorage} from './src/adapters/preferenceStorage';
import {resolveApiBaseUrl} from './src/adapters/resolveApiBaseUrl';
import {shareSheet} from './src/adapters/shareSheet';
import {tokenStorage} from './src/adapters/tokenStorage';
import {urlLauncher} from './src/adapters/urlLauncher';
import {createApp} from './src/createApp';

const App = createApp({
  apiBaseUrl: resolveApiBaseUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isDebugBuild: __DEV__,
    platform: Platform.OS,
  }),
  adapters: {
    appStateMonitor,
    cacheDatabase,
    CalendarPicker,
    clock,
    colorSchemeProvider,
    connectivityMonitor,
    createUuid,
    fileTransfer,
    locationProvider,
    MapRenderer,
    preferenceStorage,
    shareSheet,
    tokenStorage,
    urlLauncher,
  },
});

/** Android's MainActivity supplies the props. */
function NativeRoot({hasMapsApiKey = false}) {
  return (
    <HasMapsApiKeyContext value={hasMapsApiKey}>
      <App />
    </HasMapsApiKeyContext>
  );
}

AppRegistry.registerComponent(appName, () => NativeRoot);
