import {SCREENS} from '../../constants/screenNames';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';

export const settingsScreens = [
  {name: SCREENS.settings, component: SettingsScreen},
];
