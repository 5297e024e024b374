import {StyleSheet, View} from 'react-native';

import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {IconAction} from '../IconAction/IconAction';
import {ThemedText} from '../ThemedText/ThemedText';

export function SheetHeader({title, subtitle, leading, onDismiss}) {
  const {colors} = useAppTheme();
  return (
    <>
      <View style={[styles.handle, {backgroundColor: colors.outline}]} />
      {Boolean(title) && (
        <View style={styles.row}>
          {leading}
          <View style={styles.titles}>
            <ThemedText
              role="heading"
              variant="headlineSmall"
              numberOfLines={2}>
              {title}
            </ThemedText>
            {Boolean(subtitle) && (
              <ThemedText color="onSurfaceVariant" numberOfLines={2}>
                {subtitle}
              </ThemedText>
            )}
          </View>
          {onDismiss && (
            <IconAction
              icon="close"
              label={strings.common.close}
              onPress={onDismiss}
              style={styles.close}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: 2,
    opacity: 0.5,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1},
  close: {marginHorizontal: -spacing.md},
});
