import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {IconAction} from '../IconAction/IconAction';
import {OfflineBanner} from '../OfflineBanner/OfflineBanner';
import {RejectedCaptureBanner} from '../RejectedCaptureBanner/RejectedCaptureBanner';
import {TopAppBar} from '../TopAppBar/TopAppBar';

/**
 * The frame of a signed-in screen: top bar, banners, content and footer,
 * kept above the keyboard. A tab's bar ends with the Settings action.
 *
 * @param {object} props The props of `TopAppBar`; `onBack` defaults to going back.
 * @param {React.ReactNode} [props.footer] An `ActionFooter`.
 */
export function ScreenContainer({
  variant = 'stack',
  action,
  footer,
  children,
  ...barProps
}) {
  const {colors} = useAppTheme();
  const navigation = useNavigation();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <TopAppBar
        variant={variant}
        onBack={() => navigation.goBack()}
        action={
          <>
            {action}
            {variant === 'tab' && (
              <IconAction
                icon="cog-outline"
                label={strings.common.settings}
                onPress={() => navigation.navigate(SCREENS.settings)}
              />
            )}
          </>
        }
        {...barProps}
      />
      <OfflineBanner style={styles.banner} />
      <RejectedCaptureBanner style={styles.banner} />
      <View style={styles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
