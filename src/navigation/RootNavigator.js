import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';

import {OverlayHost} from '../components/OverlayHost/OverlayHost';
import {SCREENS} from '../constants/screenNames';
import {useApplication} from '../hooks/useApplication';
import {useAppTheme} from '../hooks/useAppTheme';
import {SessionContext} from '../hooks/useSession';
import {LaunchScreen} from '../screens/application/LaunchScreen';
import {ProfileFailureScreen} from '../screens/application/ProfileFailureScreen';
import {ChoosePasswordScreen} from '../screens/auth/ChoosePasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {MainTabs} from './MainTabs';
import {filterPermittedScreens, STACK_SCREENS} from './screenTable';

const Stack = createNativeStackNavigator();

/** A screen that leaves this list, as after a permission change, closes. */
function listAvailableScreens(session) {
  if (!session) {
    return [{name: SCREENS.signIn, component: SignInScreen}];
  }
  if (session.user.mustChangePassword) {
    return [{name: SCREENS.choosePassword, component: ChoosePasswordScreen}];
  }
  return [
    {name: SCREENS.mainTabs, component: MainTabs},
    ...filterPermittedScreens(STACK_SCREENS, session),
  ];
}

const ScreenStack = observer(function ScreenStack({session}) {
  const {colors, dark} = useAppTheme();
  if (session && !session.user) {
    return session.sync.error ? <ProfileFailureScreen /> : <LaunchScreen />;
  }
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {listAvailableScreens(session).map(({name, component}) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
});

export const RootNavigator = observer(function RootNavigator() {
  const {isRestored, session} = useApplication();
  if (!isRestored) {
    return <LaunchScreen />;
  }
  // The key unmounts every screen and sheet of a session when it ends.
  return (
    <SessionContext key={session ? 'signedIn' : 'signedOut'} value={session}>
      <ScreenStack session={session} />
    </SessionContext>
  );
});
