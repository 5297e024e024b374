import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {ListRow} from '../../../components/ListRow/ListRow';
import {PERMISSIONS} from '../../../constants/permissions';
import {SCREENS} from '../../../constants/screenNames';
import {useSession} from '../../../hooks/useSession';

/** A `ListRow` that opens the route `routeId`, for a user who may view routes. */
export const RouteLinkRow = observer(function RouteLinkRow({
  routeId,
  ...rowProps
}) {
  const navigation = useNavigation();
  const linkProps = useSession().hasPermission(PERMISSIONS.routesView) && {
    hasChevron: true,
    onPress: () => navigation.push(SCREENS.routeView, {routeId}),
  };
  return (
    <ListRow titleLines={0} supportLines={0} {...linkProps} {...rowProps} />
  );
});
