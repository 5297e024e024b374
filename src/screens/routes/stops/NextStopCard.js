import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ButtonRow} from '../../../components/ButtonRow/ButtonRow';
import {ListCard} from '../../../components/ListCard/ListCard';
import {SequenceMarker} from '../../../components/SequenceMarker/SequenceMarker';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {sizes, spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePhoneCall} from '../../../hooks/usePhoneCall';
import {useSession} from '../../../hooks/useSession';
import {useIsStopNew} from '../useIsStopNew';
import {useStopActions} from '../useStopActions';
import {useStopNavigation} from '../useStopNavigation';
import {StopFacts, StopLine} from './StopFacts';

const text = strings.routes.stop;

export const NextStopCard = observer(function NextStopCard({
  store,
  stop,
  canDrive,
  onPress,
}) {
  const {isOffline} = useSession();
  const {formatDistance} = useFormatters();
  const {deliver} = useStopActions(store);
  const navigateToStop = useStopNavigation();
  const callPhone = usePhoneCall();
  const isStopNew = useIsStopNew(stop.id);
  const {name, phone} = stop.buyer;
  const notes = [...stop.orders, stop.buyer]
    .map(record => record.notes)
    .filter(Boolean)
    .join(' ');

  return (
    <ListCard tone="primary">
      <TouchTarget onPress={onPress} style={styles.summary}>
        <SequenceMarker number={stop.sequence} size={40} />
        <View style={styles.texts}>
          <StopLine
            variant="labelLarge"
            color="onPrimaryContainer"
            text={text.next}
            trailing={
              <ThemedText variant="labelLarge" color="onPrimaryContainer">
                {formatDistance(stop.legDistanceM)}
              </ThemedText>
            }
          />
          <StopLine
            variant="headlineSmall"
            text={name}
            trailing={
              <ThemedIcon
                name="chevron-right"
                color="onPrimaryContainer"
                style={styles.chevron}
              />
            }
          />
          <StopFacts stop={stop} color="onSurfaceBody" />
        </View>
      </TouchTarget>
      <ButtonRow style={styles.actions}>
        <ThemedButton
          isCompact
          icon="navigation-variant"
          label={text.navigate}
          onPress={() => navigateToStop(stop)}
          style={styles.button}
        />
        {phone && (
          <ThemedButton
            isCompact
            variant="outlined"
            icon="phone-outline"
            label={text.call}
            onPress={() => callPhone(phone)}
            style={styles.button}
          />
        )}
        {canDrive && (
          <ThemedButton
            isCompact
            variant="outlined"
            tone="success"
            icon="check"
            label={text.delivered}
            isLoading={deliver.isRunning}
            isDisabled={isOffline || isStopNew}
            onPress={() => deliver.runAction(stop)}
            style={styles.button}
          />
        )}
      </ButtonRow>
      {notes !== '' && (
        <TouchTarget onPress={onPress} style={styles.notes}>
          <ThemedIcon
            name="note-text-outline"
            size={20}
            color="onPrimaryContainer"
          />
          <ThemedText
            color="onSurfaceBody"
            numberOfLines={2}
            style={styles.texts}>
            {notes}
          </ThemedText>
        </TouchTarget>
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: {flex: 1},
  chevron: {alignSelf: 'center', marginRight: -6},
  notes: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  actions: {padding: spacing.md, paddingTop: 0},
  button: {
    minHeight: sizes.control,
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderWidth: 0,
  },
});
