import {StyleSheet, View} from 'react-native';

import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {formatAddress} from '../../../utils/formatAddress';
import {getTitleLineCount} from '../../../utils/getTitleLineCount';
import {joinFacts} from '../../../utils/joinFacts';

const {itemCount, orderNumbers, stop: stopText} = strings.routes;

/** One line of a stop: `text`, which is truncated, and `trailing`, which is not. */
export function StopLine({text, trailing, ...textProps}) {
  return (
    <View style={styles.line}>
      <ThemedText
        numberOfLines={getTitleLineCount()}
        style={styles.text}
        {...textProps}>
        {text}
      </ThemedText>
      {trailing}
    </View>
  );
}

/** A stop's address, loading position, phone, orders and items, in two lines. */
export function StopFacts({stop, color = 'onSurfaceVariant'}) {
  return (
    <>
      <StopLine
        text={formatAddress(stop.buyer)}
        color={color}
        numberOfLines={2}
        trailing={
          <ThemedText variant="labelMedium" color={color}>
            {stopText.loadingPosition(stop.loadingPosition)}
          </ThemedText>
        }
      />
      <ThemedText color={color} numberOfLines={2}>
        {joinFacts(
          stop.buyer.phone,
          orderNumbers(stop.orders),
          itemCount(stop.itemCount),
        )}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  text: {flex: 1},
});
