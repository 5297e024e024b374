import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {MainTabBar} from './MainTabBar';

const Tabs = createBottomTabNavigator();

function TabScreen({route}) {
  return <Text>{route.name} screen</Text>;
}

function renderTabs(screenOptions) {
  renderWithTheme(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={{headerShown: false, ...screenOptions}}
        tabBar={props => <MainTabBar {...props} />}>
        {['Orders', 'Routes'].map(name => (
          <Tabs.Screen
            key={name}
            name={name}
            component={TabScreen}
            options={{title: name, tabBarIconName: 'map'}}
          />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

test('opens and selects the pressed tab', async () => {
  renderTabs();
  fireEvent.press(await screen.findByRole('tab', {name: 'Routes'}));
  expect(await screen.findByText('Routes screen')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Routes'})).toBeSelected();
});

test('renders no tabs when the focused screen hides the bar', async () => {
  renderTabs({isTabBarHidden: true});
  await screen.findByText('Orders screen');
  expect(screen.queryByRole('tab')).toBeNull();
});
