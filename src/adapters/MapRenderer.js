import {createContext, use} from 'react';
import {Platform} from 'react-native';
import {SchematicMap} from '../components/SchematicMap/SchematicMap';
import {NativeMap} from './NativeMap';

/** Whether the Android manifest holds a Google Maps key, as MainActivity reports it. */
export const HasMapsApiKeyContext = createContext(false);

/** Mounting Google Maps without a key crashes the app. Apple Maps needs none. */
export function MapRenderer(props) {
  const hasMapsApiKey = use(HasMapsApiKeyContext);
  return Platform.OS === 'android' && !hasMapsApiKey ? (
    <SchematicMap {...props} />
  ) : (
    <NativeMap {...props} />
  );
}
