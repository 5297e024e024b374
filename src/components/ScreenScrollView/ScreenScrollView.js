import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useUncoveredBottomInset} from '../../hooks/useUncoveredBottomInset';
import {RefreshFailureBanner} from '../RefreshFailureBanner/RefreshFailureBanner';
import {ThemedRefreshControl} from '../ThemedRefreshControl/ThemedRefreshControl';

/**
 * Scrolling content with the screen's gutter and card gap.
 *
 * @param {object} props Other props go to `ScrollView`.
 * @param {object} [props.store] A `RemoteRecordStore` that pulling down refreshes.
 */
export function ScreenScrollView({
  store,
  contentContainerStyle,
  children,
  ...scrollProps
}) {
  const bottomInset = useUncoveredBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={store && <ThemedRefreshControl store={store} />}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: spacing.lg + bottomInset},
        contentContainerStyle,
      ]}
      {...scrollProps}>
      {store && <RefreshFailureBanner store={store} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
