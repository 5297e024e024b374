import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {RowDivider} from '../../components/RowDivider/RowDivider';
import {StatusChip} from '../../components/StatusChip/StatusChip';
import {ThemedIcon} from '../../components/ThemedIcon/ThemedIcon';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';

const {account} = strings.settings;
const TILE_SIZE = 48;

export const AccountCard = observer(function AccountCard() {
  const navigation = useNavigation();
  const {user, isAdmin} = useSession();
  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={
          <IconTile
            name={user.displayName}
            fillColor="primary"
            size={TILE_SIZE}
          />
        }
        title={user.displayName}
        support={user.username}
        supportLines={1}
        isTrailingStackable
        trailing={
          isAdmin && (
            <StatusChip
              label={account.admin}
              tone="primary"
              icon="shield-account-outline"
            />
          )
        }
        style={styles.profile}
      />
      <View>
        <RowDivider inset={spacing.lg} />
        <ListRow
          leading={
            <View style={styles.icon}>
              <ThemedIcon name="lock-outline" size={22} />
            </View>
          }
          title={account.changePassword}
          hasChevron
          onPress={() => navigation.navigate(SCREENS.changePassword)}
        />
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  profile: {paddingVertical: 6},
  icon: {width: TILE_SIZE, alignItems: 'center'},
});
