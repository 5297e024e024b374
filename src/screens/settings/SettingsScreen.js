import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {version} from '../../../package.json';
import {Logo} from '../../components/Logo/Logo';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {AccountCard} from './AccountCard';
import {AdministrationCard} from './AdministrationCard';
import {MapAppCard} from './MapAppCard';
import {SetupChecklistLink} from './SetupChecklistLink';
import {SignOutButton} from './SignOutButton';
import {ThemeCard} from './ThemeCard';

const text = strings.settings;

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const session = useSession();
  const {isAdmin} = session;
  const canNavigate =
    session.hasPermission(PERMISSIONS.buyersView) ||
    session.hasPermission(PERMISSIONS.routesView);

  return (
    <ScreenContainer title={strings.common.settings}>
      <ScreenScrollView>
        {isAdmin && <SetupChecklistLink />}
        <View>
          <AccountCard />
          <SectionHeading title={text.theme.title} />
          <ThemeCard />
          {canNavigate && <MapAppCard />}
          {isAdmin && (
            <>
              <SectionHeading title={text.administration.title} />
              <AdministrationCard />
            </>
          )}
        </View>
        <View>
          <SignOutButton />
          <View style={styles.footer}>
            <Logo size={20} />
            <ThemedText color="onSurfaceVariant">
              {text.version(version)}
            </ThemedText>
            <ThemedButton
              variant="text"
              label={text.privacy.title}
              onPress={() => navigation.navigate(SCREENS.privacyNote)}
            />
          </View>
        </View>
      </ScreenScrollView>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
