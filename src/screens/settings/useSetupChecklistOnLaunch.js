import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {SCREENS} from '../../constants/screenNames';
import {useSession} from '../../hooks/useSession';

/** Opens the checklist once, on mount, for an admin whose organization has no depot. */
export function useSetupChecklistOnLaunch() {
  const navigation = useNavigation();
  const session = useSession();

  useEffect(() => {
    if (session.isAdmin && session.settings.depotLat === null) {
      navigation.navigate(SCREENS.setupChecklist);
    }
  }, [navigation, session]);
}
