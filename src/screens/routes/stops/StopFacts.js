import {StyleSheet, View} from 'react-native';

import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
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

/** A stop's address, items, loading position, phone and orders, in two lines. */
export function StopFacts({stop, color = 'onSurfaceVariant'}) {
  const {address, phone} = stop.buyer;
  return (
    <>
      <StopLine
        text={joinFacts(address, itemCount(stop.itemCount))}
        color={color}
        numberOfLines={2}
        trailing={
          <ThemedText variant="labelMedium" color={color}>
            {stopText.loadingPosition(stop.loadingPosition)}
          </ThemedText>
        }
      />
      <ThemedText color={color} numberOfLines={2}>
        {joinFacts(phone, orderNumbers(stop.orders))}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  text: {flex: 1},
});
