import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {version} from '../../../package.json';
import {ListCard} from '../../components/ListCard/ListCard';
import {Logo} from '../../components/Logo/Logo';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {AccountCard} from './AccountCard';
import {AdministrationCard} from './AdministrationCard';
import {SettingsLinkRow} from './SettingsLinkRow';
import {SetupChecklistLink} from './SetupChecklistLink';
import {SignOutButton} from './SignOutButton';
import {ThemeCard} from './ThemeCard';

const text = strings.settings;

export const SettingsScreen = observer(function SettingsScreen() {
  const {isAdmin} = useSession();
  return (
    <ScreenContainer title={strings.common.settings}>
      <ScreenScrollView>
        {isAdmin && <SetupChecklistLink />}
        <View>
          <AccountCard />
          <SectionHeading title={text.theme.title} />
          <ThemeCard />
          {isAdmin && (
            <>
              <SectionHeading title={text.administration.title} />
              <AdministrationCard />
            </>
          )}
        </View>
        <ListCard style={styles.card}>
          <SettingsLinkRow
            screenName={SCREENS.privacyNote}
            icon="shield-check-outline"
            tone="neutral"
            title={text.privacy.title}
            support={text.privacy.linkSupport}
          />
        </ListCard>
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
  card: {overflow: 'hidden'},
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
