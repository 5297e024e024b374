import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {strings} from '../../constants/strings';
import {sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {getTitleLineCount} from '../../utils/getTitleLineCount';
import {IconAction} from '../IconAction/IconAction';
import {ThemedText} from '../ThemedText/ThemedText';

const VARIANTS = {
  tab: {minHeight: 56, titleVariant: 'displayMedium', align: 'left'},
  stack: {
    minHeight: 52,
    titleVariant: 'titleLarge',
    align: 'center',
    backAction: {icon: 'chevron-left', label: strings.common.back, size: 28},
  },
  selection: {
    minHeight: 56,
    titleVariant: 'headlineSmall',
    align: 'left',
    backAction: {icon: 'close', label: strings.components.exitSelection},
  },
};

/**
 * The bar at the top of a screen, including the top safe-area inset.
 *
 * @param {object} props
 * @param {'tab' | 'stack' | 'selection'} [props.variant]
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onBack] Shows a chevron, or a cross in selection.
 * @param {React.ReactNode} [props.action] Icon actions or a text button.
 */
export function TopAppBar({
  variant = 'stack',
  title,
  subtitle,
  onBack,
  action,
}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const [actionWidth, setActionWidth] = useState(sizes.touchTarget);
  const {minHeight, titleVariant, align, backAction} = VARIANTS[variant];

  return (
    <View style={{paddingTop: insets.top, backgroundColor: colors.background}}>
      <View style={[styles.bar, {minHeight}]}>
        {backAction && (
          // Sides of equal width keep a centred title in the middle of the screen.
          <View style={align === 'center' && {width: actionWidth}}>
            {onBack && <IconAction {...backAction} onPress={onBack} />}
          </View>
        )}
        <View style={[styles.titles, !backAction && styles.leadingTitles]}>
          {Boolean(title) && (
            <ThemedText
              role="heading"
              variant={titleVariant}
              align={align}
              numberOfLines={getTitleLineCount()}>
              {title}
            </ThemedText>
          )}
          {Boolean(subtitle) && (
            <ThemedText
              variant="bodySmall"
              color="onSurfaceVariant"
              align={align}
              numberOfLines={1}>
              {subtitle}
            </ThemedText>
          )}
        </View>
        <View
          style={styles.action}
          onLayout={event => setActionWidth(event.nativeEvent.layout.width)}>
          {action}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titles: {flex: 1, paddingHorizontal: spacing.xs},
  leadingTitles: {paddingLeft: spacing.md},
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
