import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useFormatters} from '../../hooks/useFormatters';

/** The lines and the total of a stored order. */
export const OrderLinesCard = observer(function OrderLinesCard({order}) {
  const {formatCents} = useFormatters();
  const {view, items, total} = strings.orders;
  return (
    <View>
      <SectionHeading
        title={items}
        detail={view.lineSummary(order.lines.length, order.itemCount)}
        style={styles.heading}
      />
      <ListCard>
        {order.lines.map((line, index) => (
          <ListRow
            key={line.id}
            accessible
            hasDivider={index > 0}
            title={line.productName}
            titleLines={0}
            support={view.lineDetails(
              line.productCode,
              line.quantity,
              formatCents(line.unitPriceCents),
            )}
            supportLines={0}
            trailing={
              <ThemedText variant="titleNumeric">
                {formatCents(line.lineCents)}
              </ThemedText>
            }
          />
        ))}
        <ListRow
          accessible
          hasDivider
          title={total}
          style={styles.totalRow}
          trailing={
            <ThemedText variant="headlineSmall" color="primary" isTabular>
              {formatCents(order.totalCents)}
            </ThemedText>
          }
        />
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs},
  totalRow: {minHeight: 60},
});
