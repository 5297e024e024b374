import {StyleSheet, View} from 'react-native';

import {Logo} from '../../components/Logo/Logo';
import {strings} from '../../constants/strings';
import {useAppTheme} from '../../hooks/useAppTheme';

/** Continues the native launch screen until the session is known. */
export function LaunchScreen() {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.common.loading.label}
      style={[styles.screen, {backgroundColor: colors.background}]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
