import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {KeyboardAwareFrame} from './KeyboardAwareFrame';
import {SignInForm} from './SignInForm';
import {SignInHeader} from './SignInHeader';

const text = strings.auth.signIn;

export function SignInScreen() {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);

  // The frame delay lets the error message take its space first.
  function scrollToError() {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <KeyboardAwareFrame backgroundColor={colors.surface}>
      {isCollapsed => (
        <>
          <SignInHeader isCollapsed={isCollapsed} />
          <View style={[styles.panel, {backgroundColor: colors.surface}]}>
            <ScrollView
              ref={scrollRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.lg},
              ]}>
              <View style={styles.titles}>
                <ThemedText role="heading" variant="displayMedium">
                  {text.title}
                </ThemedText>
                {!isCollapsed && (
                  <ThemedText variant="bodyLarge" color="onSurfaceVariant">
                    {text.subtitle}
                  </ThemedText>
                )}
              </View>
              <SignInForm onRefused={scrollToError} />
              <ThemedText color="onSurfaceVariant" align="center">
                {text.help}
              </ThemedText>
            </ScrollView>
          </View>
        </>
      )}
    </KeyboardAwareFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {gap: spacing.lg, padding: spacing.xl},
  titles: {gap: spacing.xs},
});
