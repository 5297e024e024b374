import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {sizes, spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSession} from '../../../hooks/useSession';

const {groups} = strings.orders;

/**
 * @param {object} props
 * @param {object} props.list A `PagedListStore` of `orderListQuery`.
 * @param {string} [props.totalCents] The sum of the whole group; a search hides it.
 * @param {() => void} [props.onSelect] Shows a button that does what a long press does.
 */
export const GroupHeading = observer(function GroupHeading({
  list,
  totalCents,
  onSelect,
}) {
  const {isOffline} = useSession();
  const {formatCents} = useFormatters();
  if (list.items.length === 0) {
    return null;
  }
  const {statusGroup, q} = list.loadedParams;
  const isPartial = isOffline && statusGroup === 'archived';

  return (
    <View style={styles.row}>
      <SectionHeading
        title={isPartial ? groups.cachedArchive : groups.sortOrder}
        detail={
          totalCents && !q ? groups.total(formatCents(totalCents)) : undefined
        }
        style={styles.heading}
      />
      {onSelect && (
        <ThemedButton
          variant="text"
          label={strings.orders.selection.start}
          onPress={onSelect}
          style={styles.action}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  heading: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    paddingTop: 0,
    paddingBottom: 0,
  },
  action: {marginRight: -spacing.md},
});
