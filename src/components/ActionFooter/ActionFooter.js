import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useToastClearance} from '../../hooks/useToastClearance';

/**
 * The bar that holds a screen's main action, including the bottom inset.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.summary]
 * @param {'stacked' | 'inline'} [props.layout] Puts `summary` above or beside
 *   the actions. An inline footer wraps when both do not fit.
 * @param {React.ReactNode} props.children
 */
export function ActionFooter({summary, layout = 'stacked', children}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isInline = layout === 'inline';
  useToastClearance(useIsFocused());

  return (
    <View
      style={[
        styles.footer,
        isInline && styles.inlineFooter,
        {
          paddingBottom: Math.max(insets.bottom, spacing.md),
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}>
      {summary && (
        <View style={isInline && styles.inlineSummary}>{summary}</View>
      )}
      <View style={[styles.actions, isInline && styles.inlineActions]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
  inlineFooter: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  inlineSummary: {flexGrow: 1, minWidth: 128},
  actions: {gap: spacing.sm},
  inlineActions: {flexGrow: 1, minWidth: 150},
});
