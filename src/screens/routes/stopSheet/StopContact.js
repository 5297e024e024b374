import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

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
import {formatAddress} from '../../../utils/formatAddress';
import {joinFacts} from '../../../utils/joinFacts';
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
  const contact = joinFacts(contactName, phone);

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
      <ListCard tone="neutral" style={styles.card}>
        <ThemedText selectable variant="titleSmall">
          {formatAddress(stop.buyer)}
        </ThemedText>
        {contact !== '' && (
          <ThemedText selectable color="onSurfaceVariant">
            {contact}
          </ThemedText>
        )}
        {notes && (
          <ThemedText color="onSurfaceBody" style={styles.notes}>
            {notes}
          </ThemedText>
        )}
      </ListCard>
    </>
  );
});

const styles = StyleSheet.create({
  button: {paddingHorizontal: spacing.sm},
  card: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg},
  notes: {marginTop: spacing.xs},
});
