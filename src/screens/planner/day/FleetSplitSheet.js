import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {CenteredMessage} from '../../../components/CenteredMessage/CenteredMessage';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {describeError} from '../../../utils/describeError';
import {PLANNER_STEPS} from '../plannerSteps';

const text = strings.planner.day;
const GRAPHIC_SIZE = 56;

/** The progress of splitting the day, with Cancel, and the ways out of a failure. */
export const FleetSplitSheet = observer(function FleetSplitSheet({
  draft,
  onRetry,
}) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const {isPending, error, cancelSplit} = draft.fleetSplit;

  function planOneRoute() {
    cancelSplit();
    navigation.popTo(PLANNER_STEPS.orderSelection);
    draft.setDrivers(draft.drivers.slice(0, 1));
  }

  const progressView = (
    <>
      <View style={styles.message}>
        <CenteredMessage
          graphic={
            <ActivityIndicator
              aria-label={text.splittingTitle}
              size="large"
              color={colors.primary}
              style={styles.spinner}
            />
          }
          title={text.splittingTitle}
          message={text.splittingMessage(
            draft.selection.stops.length,
            draft.routes.length,
          )}
        />
      </View>
      <ThemedButton
        variant="outlined"
        label={strings.common.cancel}
        onPress={() => cancelSplit()}
      />
    </>
  );

  const failureView = error && (
    <>
      <View style={styles.message}>
        <CenteredMessage
          graphic={
            <IconTile icon="alert-outline" tone="warning" size={GRAPHIC_SIZE} />
          }
          title={text.splitFailedTitle}
          message={text.splitFailedMessage(describeError(error, text.errors))}
        />
      </View>
      <ThemedButton
        icon="refresh"
        label={strings.common.retry}
        onPress={onRetry}
      />
      <ThemedButton
        variant="outlined"
        label={text.planOneRoute}
        onPress={planOneRoute}
      />
      <ThemedButton
        variant="text"
        label={strings.common.cancel}
        onPress={() => cancelSplit()}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isPending || error !== null}
      onDismiss={() => cancelSplit()}>
      {failureView ?? progressView}
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  message: {padding: spacing.md},
  spinner: {height: GRAPHIC_SIZE},
});
