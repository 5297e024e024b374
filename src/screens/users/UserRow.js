import {useNavigation} from '@react-navigation/native';

import {CardSegment} from '../../components/CardSegment/CardSegment';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListRow} from '../../components/ListRow/ListRow';
import {StatusChip} from '../../components/StatusChip/StatusChip';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {findPresetName} from '../../models/users/permissionSets';
import {describeLastSignIn} from './describeLastSignIn';

const {presets, roles, status} = strings.users;

function getBadge({active, role, permissions}) {
  if (!active) {
    return {label: status.disabled, icon: 'account-off-outline'};
  }
  if (role === 'admin') {
    return {
      label: roles.admin,
      tone: 'primary',
      icon: 'shield-account-outline',
    };
  }
  if (permissions.length === 0) {
    return {label: status.noAccess, tone: 'warning'};
  }
  return {label: presets[findPresetName(permissions)] ?? status.custom};
}

export function UserRow({user, isFirst, isLast}) {
  const navigation = useNavigation();
  const {clock} = useAdapters();
  const badge = getBadge(user);
  const isPending = user.active && user.mustChangePassword;
  const activity =
    isPending && user.lastSignInAt
      ? status.temporaryPassword
      : describeLastSignIn(user, clock.now());

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={`${user.displayName}, ${badge.label}, ${activity}`}
        isSpacious
        hasDivider={!isFirst}
        leading={<IconTile name={user.displayName} colorKey={user.id} />}
        title={user.displayName}
        support={!isPending && activity}
        isTrailingStackable
        trailing={<StatusChip {...badge} />}
        onPress={() =>
          navigation.navigate(SCREENS.userEdit, {userId: user.id})
        }>
        {isPending && (
          <IconLabel icon="clock-outline" label={activity} color="warning" />
        )}
      </ListRow>
    </CardSegment>
  );
}
