import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react-lite';

import {MainTabBar} from '../components/MainTabBar/MainTabBar';
import {useSession} from '../hooks/useSession';
import {NoAccessScreen} from '../screens/application/NoAccessScreen';
import {useSetupChecklistOnLaunch} from '../screens/settings/useSetupChecklistOnLaunch';
import {filterPermittedScreens, TAB_SCREENS} from './screenTable';

const Tabs = createBottomTabNavigator();

export const MainTabs = observer(function MainTabs() {
  useSetupChecklistOnLaunch();
  const permittedTabs = filterPermittedScreens(TAB_SCREENS, useSession());
  if (permittedTabs.length === 0) {
    return <NoAccessScreen />;
  }
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={barProps => <MainTabBar {...barProps} />}>
      {permittedTabs.map(({name, component, title, icon}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarIconName: `${icon}-outline`,
            tabBarActiveIconName: icon,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
});
