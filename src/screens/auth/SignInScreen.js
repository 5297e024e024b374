import {useRef, useState} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {SignInForm} from './SignInForm';
import {SignInHeader} from './SignInHeader';

const text = strings.auth.signIn;

/** Below the height of a small phone, and above what a keyboard leaves of a large one. */
const MIN_EXPANDED_HEIGHT = 620;

export function SignInScreen() {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const bottomInset = isCollapsed ? 0 : insets.bottom;

  // The frame delay lets the error message take its space first.
  function scrollToError() {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.surface}]}>
      <View
        style={styles.fill}
        onLayout={event =>
          setIsCollapsed(event.nativeEvent.layout.height < MIN_EXPANDED_HEIGHT)
        }>
        <SignInHeader isCollapsed={isCollapsed} />
        <View style={[styles.panel, {backgroundColor: colors.surface}]}>
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bottomInset + spacing.lg},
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
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {gap: spacing.lg, padding: spacing.xl},
  titles: {gap: spacing.xs},
});
