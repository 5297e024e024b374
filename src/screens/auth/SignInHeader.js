import {Image, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import streetsImage from '../../assets/images/sign-in-streets.png';
import {Logo} from '../../components/Logo/Logo';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {RouteDrawing} from './RouteDrawing';

/** The brand panel above the sign-in form. `isCollapsed` leaves only the logo row. */
export function SignInHeader({isCollapsed}) {
  const {colors, dark} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        !isCollapsed && styles.expandedHeader,
        {paddingTop: insets.top, backgroundColor: colors.brandSurface},
      ]}>
      <StatusBar barStyle="light-content" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={streetsImage} resizeMode="cover" style={styles.image} />
      </View>
      {!isCollapsed && <RouteDrawing />}
      <View style={[styles.brand, isCollapsed && styles.collapsedBrand]}>
        <Logo size={isCollapsed ? 44 : 68} isInverted={!dark} />
        <View style={styles.texts}>
          <ThemedText
            variant={isCollapsed ? 'displayMedium' : 'displayLarge'}
            color="onBrandSurface"
            maxFontSizeMultiplier={1.2}>
            {strings.common.appName}
          </ThemedText>
          {!isCollapsed && (
            <ThemedText
              variant="bodyLarge"
              color="onBrandSurface"
              maxFontSizeMultiplier={1.2}>
              {strings.auth.signIn.tagline}
            </ThemedText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header continues behind the rounded corners of the form.
  header: {marginBottom: -radii.sheet, paddingBottom: radii.sheet},
  expandedHeader: {flexGrow: 1},
  image: {width: '100%', height: '100%'},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  collapsedBrand: {gap: spacing.md, paddingBottom: spacing.lg},
  texts: {flex: 1},
});
