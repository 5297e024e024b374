import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {version} from '../../../package.json';
import {Logo} from '../../components/Logo/Logo';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {AccountCard} from './AccountCard';
import {SignOutButton} from './SignOutButton';
import {ThemeCard} from './ThemeCard';

const text = strings.settings;

export const SettingsScreen = observer(function SettingsScreen() {
  return (
    <ScreenContainer title={strings.common.settings}>
      <ScreenScrollView>
        <View>
          <AccountCard />
          <SectionHeading title={text.theme.title} />
          <ThemeCard />
        </View>
        <SignOutButton />
        <View style={styles.version}>
          <Logo size={20} />
          <ThemedText color="onSurfaceVariant">
            {text.version(version)}
          </ThemedText>
        </View>
      </ScreenScrollView>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
