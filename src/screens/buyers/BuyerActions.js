import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {ButtonRow} from '../../components/ButtonRow/ButtonRow';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {usePhoneCall} from '../../hooks/usePhoneCall';
import {usePointNavigation} from '../../hooks/usePointNavigation';
import {useSession} from '../../hooks/useSession';

const {detail} = strings.buyers;

/** Call, Navigate and New order, each shown only where it is possible. */
export const BuyerActions = observer(function BuyerActions({buyer}) {
  const navigation = useNavigation();
  const session = useSession();
  const callPhone = usePhoneCall();
  const navigateToPoint = usePointNavigation();
  const {lat, lng} = session.captures.findPendingLocation(buyer.id) ?? buyer;

  const buttons = [
    buyer.phone && {
      label: detail.call,
      icon: 'phone-outline',
      variant: 'tonal',
      onPress: () => callPhone(buyer.phone),
    },
    lat !== null && {
      label: detail.navigate,
      icon: 'navigation-variant-outline',
      variant: 'tonal',
      onPress: () => navigateToPoint({lat, lng}),
    },
    session.hasPermission(PERMISSIONS.ordersEdit) && {
      label: detail.newOrder,
      icon: 'plus',
      isDisabled: session.isOffline,
      onPress: () => navigation.push(SCREENS.orderEdit, {buyer}),
    },
  ].filter(Boolean);

  return (
    buttons.length > 0 && (
      <ButtonRow>
        {buttons.map(button => (
          <ThemedButton key={button.label} isCompact {...button} />
        ))}
      </ButtonRow>
    )
  );
});
