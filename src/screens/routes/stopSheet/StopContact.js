import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ButtonRow} from '../../../components/ButtonRow/ButtonRow';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {PERMISSIONS} from '../../../constants/permissions';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {usePhoneCall} from '../../../hooks/usePhoneCall';
import {useSession} from '../../../hooks/useSession';
import {useStopNavigation} from '../useStopNavigation';

const text = strings.routes.stop;

function ContactButton(buttonProps) {
  return (
    <ThemedButton
      isCompact
      variant="tonal"
      style={styles.button}
      {...buttonProps}
    />
  );
}

/** `onLeave` is called before another screen opens. */
export const StopContact = observer(function StopContact({stop, onLeave}) {
  const session = useSession();
  const navigation = useNavigation();
  const navigateToStop = useStopNavigation();
  const callPhone = usePhoneCall();
  const {id: buyerId, contactName, phone, notes} = stop.buyer;

  function openBuyer() {
    onLeave();
    navigation.navigate(SCREENS.buyerView, {buyerId});
  }

  return (
    <>
      <ButtonRow>
        <ContactButton
          icon="navigation-variant"
          label={text.navigate}
          onPress={() => navigateToStop(stop)}
        />
        {phone && (
          <ContactButton
            icon="phone-outline"
            label={text.call}
            onPress={() => callPhone(phone)}
          />
        )}
        {session.hasPermission(PERMISSIONS.buyersView) && (
          <ContactButton
            icon="store-outline"
            label={text.buyer}
            accessibilityLabel={text.viewBuyer}
            onPress={openBuyer}
          />
        )}
      </ButtonRow>
      {Boolean(contactName || phone || notes) && (
        <ListCard tone="neutral" style={styles.card}>
          {Boolean(contactName || phone) && (
            <View style={styles.contact}>
              {contactName && (
                <ThemedText variant="titleSmall">{contactName}</ThemedText>
              )}
              {phone && (
                <ThemedText selectable color="onSurfaceVariant">
                  {phone}
                </ThemedText>
              )}
            </View>
          )}
          {notes && <ThemedText color="onSurfaceBody">{notes}</ThemedText>}
        </ListCard>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: {paddingHorizontal: spacing.sm},
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  contact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
