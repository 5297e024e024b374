import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';

/** The action of an empty Buyers or Products list. Only admins see it. */
export const ImportFileButton = observer(function ImportFileButton({resource}) {
  const navigation = useNavigation();
  const {isAdmin, isOffline} = useSession();
  return (
    isAdmin && (
      <ThemedButton
        variant="tonal"
        icon="tray-arrow-down"
        label={strings.spreadsheets.menu.importFile}
        isDisabled={isOffline}
        onPress={() => navigation.navigate(SCREENS.recordImport, {resource})}
      />
    )
  );
});
