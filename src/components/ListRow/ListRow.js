import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {getTitleLineCount} from '../../utils/getTitleLineCount';
import {isFontScaleLarge} from '../../utils/isFontScaleLarge';
import {RowDivider} from '../RowDivider/RowDivider';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {TouchTarget} from '../TouchTarget/TouchTarget';

/**
 * A row of a card or list. With `onPress` or `onLongPress` it is one button and
 * must contain no other. Other props (`role`, `aria-*`, `isDisabled`) go to the
 * container.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.leading]
 * @param {string} [props.icon] A plain leading icon.
 * @param {string} [props.iconColor]
 * @param {React.ReactNode} props.title
 * @param {string} [props.titleVariant]
 * @param {string} [props.titleColor]
 * @param {number} [props.titleLines] 0 removes the limit.
 * @param {React.ReactNode} [props.support]
 * @param {string} [props.supportColor]
 * @param {number} [props.supportLines] 0 removes the limit.
 * @param {React.ReactNode} [props.children] Further lines below `support`.
 * @param {React.ReactNode} [props.trailing] Never truncated.
 * @param {boolean} [props.isTrailingStackable] A large font moves `trailing` below the text.
 * @param {boolean} [props.hasChevron]
 * @param {boolean} [props.hasDivider] Draws a line above the row, from the text.
 * @param {boolean} [props.isSpacious] The 68 point height of a screen's main list.
 */
export function ListRow({
  leading,
  icon,
  iconColor,
  title,
  titleVariant = 'titleMedium',
  titleColor,
  titleLines = getTitleLineCount(),
  support,
  supportColor = 'onSurfaceVariant',
  supportLines = 2,
  children,
  trailing,
  isTrailingStackable = false,
  hasChevron = false,
  hasDivider = false,
  isSpacious = false,
  style,
  ...containerProps
}) {
  const Container =
    containerProps.onPress || containerProps.onLongPress ? TouchTarget : View;
  const isStacked = isTrailingStackable && isFontScaleLarge();

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && <ThemedIcon name={icon} size={22} color={iconColor} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.body, isSpacious && styles.spaciousBody]}>
        {hasDivider && <RowDivider />}
        <View style={styles.texts}>
          <ThemedText
            variant={titleVariant}
            color={titleColor}
            numberOfLines={titleLines}>
            {title}
          </ThemedText>
          {Boolean(support) && (
            <ThemedText color={supportColor} numberOfLines={supportLines}>
              {support}
            </ThemedText>
          )}
          {children}
          {trailing && isStacked && (
            <View style={styles.stackedTrailing}>{trailing}</View>
          )}
        </View>
        {trailing && !isStacked && (
          <View style={styles.trailing}>{trailing}</View>
        )}
        {hasChevron && (
          <ThemedIcon name="chevron-right" size={22} style={styles.chevron} />
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  leading: {paddingVertical: spacing.sm},
  body: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  spaciousBody: {minHeight: 68},
  texts: {flex: 1, paddingVertical: 9},
  trailing: {alignItems: 'flex-end', gap: 2},
  stackedTrailing: {alignItems: 'flex-start', paddingTop: spacing.xs},
  chevron: {marginLeft: -spacing.xs, marginRight: -spacing.sm},
});
