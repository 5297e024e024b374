import {observer} from 'mobx-react-lite';

import {ListRow} from '../../components/ListRow/ListRow';
import {ThemedIcon} from '../../components/ThemedIcon/ThemedIcon';
import {useSession} from '../../hooks/useSession';

/** A row of the account card that starts an action. It is disabled offline. */
export const AccountActionRow = observer(function AccountActionRow({
  title,
  icon,
  onPress,
}) {
  const {isOffline} = useSession();
  const color = isOffline ? 'onSurfaceVariant' : 'primary';
  return (
    <ListRow
      aria-label={title}
      title={title}
      titleColor={color}
      hasDivider
      trailing={<ThemedIcon name={icon} size={22} color={color} />}
      isDisabled={isOffline}
      onPress={onPress}
    />
  );
});
