import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {BottomSheet} from '../../components/BottomSheet/BottomSheet';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';

const {menu, view} = strings.routes;
const {navigationApps} = strings;

/** An item with a `disabledReason` shows it in place of its `support`. */
function MenuGroup({items}) {
  const shownItems = items.filter(Boolean);
  return (
    shownItems.length > 0 && (
      <ListCard>
        {shownItems.map(({color, disabledReason, support, ...item}, index) => (
          <ListRow
            key={item.title}
            {...item}
            iconColor={disabledReason ? 'outline' : (color ?? 'primary')}
            titleColor={disabledReason ? 'onSurfaceVariant' : color}
            support={disabledReason || support}
            isDisabled={Boolean(disabledReason)}
            isSpacious
            hasDivider={index > 0}
          />
        ))}
      </ListCard>
    )
  );
}

export const RouteMenuSheet = observer(function RouteMenuSheet({
  route,
  canDrive,
  routeNavigation: {selection, remainingLink, openLink},
  onOpenOverlay,
  ...sheetProps
}) {
  const session = useSession();
  const navigation = useNavigation();
  const canPlan =
    session.hasPermission(PERMISSIONS.routesPlan) &&
    route.status !== 'completed';
  const offlineReason = session.isOffline && menu.offline;
  const editReason = route.isEditable ? offlineReason : menu.notEditable;

  const driverItems = [
    remainingLink && {
      icon: 'navigation-variant-outline',
      title: navigationApps.remaining,
      support: remainingLink.hint,
      onPress() {
        sheetProps.onDismiss();
        openLink(remainingLink);
      },
    },
    selection && {
      icon: 'map-outline',
      title: navigationApps.mapApp,
      support: navigationApps.names[selection.pointApp.id],
      hasChevron: true,
      onPress: () => onOpenOverlay('mapApp'),
    },
    canDrive &&
      route.status === 'in_progress' && {
        icon: 'flag-checkered',
        title: view.finish,
        support: menu.finishHint,
        disabledReason: offlineReason,
        onPress: () => onOpenOverlay('complete'),
      },
  ];
  const plannerItems = [
    {
      icon: 'pencil-outline',
      title: menu.edit,
      disabledReason: editReason,
      onPress() {
        sheetProps.onDismiss();
        navigation.navigate(SCREENS.routePlanner, {routeId: route.id});
      },
    },
    {
      icon: 'account-switch-outline',
      title: menu.changeDriver,
      disabledReason: offlineReason,
      onPress: () => onOpenOverlay('driver'),
    },
    {
      icon: 'close-circle-outline',
      color: 'error',
      title: menu.cancel,
      disabledReason: editReason,
      onPress: () => onOpenOverlay('cancel'),
    },
  ];

  return (
    <BottomSheet {...sheetProps} title={menu.title}>
      <MenuGroup items={driverItems} />
      {canPlan && <MenuGroup items={plannerItems} />}
    </BottomSheet>
  );
});
