import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {FormProvider, useFormContext} from 'react-hook-form';
import {Portal} from 'react-native-paper';

/**
 * Paper's `Portal` renders outside the screen's tree, so the screen's
 * navigation, route and form contexts are provided again inside it.
 */
export function ScreenPortal({children}) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useFormContext();
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {form ? <FormProvider {...form}>{children}</FormProvider> : children}
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
