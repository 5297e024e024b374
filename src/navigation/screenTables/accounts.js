import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {ChangePasswordScreen} from '../../screens/auth/ChangePasswordScreen';
import {UserDirectoryScreen} from '../../screens/users/UserDirectoryScreen';
import {UserEditScreen} from '../../screens/users/UserEditScreen';

export const accountsScreens = [
  {name: SCREENS.changePassword, component: ChangePasswordScreen},
  {
    name: SCREENS.userDirectory,
    component: UserDirectoryScreen,
    permission: PERMISSIONS.usersManage,
  },
  {
    name: SCREENS.userEdit,
    component: UserEditScreen,
    permission: PERMISSIONS.usersManage,
  },
];
