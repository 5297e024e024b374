import {SCREENS} from '../../constants/screenNames';
import {DepotEditScreen} from '../../screens/settings/DepotEditScreen';
import {OrganizationEditScreen} from '../../screens/settings/OrganizationEditScreen';
import {PrivacyNoteScreen} from '../../screens/settings/PrivacyNoteScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {SetupChecklistScreen} from '../../screens/settings/SetupChecklistScreen';

export const settingsScreens = [
  {name: SCREENS.settings, component: SettingsScreen},
  {name: SCREENS.privacyNote, component: PrivacyNoteScreen},
  {name: SCREENS.depotEdit, component: DepotEditScreen, isAdminOnly: true},
  {
    name: SCREENS.organizationEdit,
    component: OrganizationEditScreen,
    isAdminOnly: true,
  },
  {
    name: SCREENS.setupChecklist,
    component: SetupChecklistScreen,
    isAdminOnly: true,
  },
];
