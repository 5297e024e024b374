import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionFooter} from '../../components/ActionFooter/ActionFooter';
import {CenteredMessage} from '../../components/CenteredMessage/CenteredMessage';
import {Illustration} from '../../components/Illustration/Illustration';
import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {SegmentedProgress} from '../../components/SegmentedProgress/SegmentedProgress';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {setupProgressQuery} from '../../models/settings/settingsQueries';
import {countDoneSteps, listSetupSteps} from '../../models/settings/setupSteps';
import {hideToast} from '../../utils/showToast';
import {SetupStepCard} from './SetupStepCard';

const {checklist} = strings.settings;

function getSegmentStatus(step, nextStep) {
  if (step.isDone) {
    return 'done';
  }
  return step === nextStep ? 'current' : 'pending';
}

const SetupSteps = observer(function SetupSteps({steps}) {
  const navigation = useNavigation();
  const {user, isOffline} = useSession();
  const [selectedKey, setSelectedKey] = useState(null);
  const nextStep = steps.find(step => !step.isDone);
  const [firstName] = user.displayName.split(' ');

  function runAction({screenName, params}) {
    setSelectedKey(null);
    navigation.navigate(screenName, params);
  }

  return (
    <>
      <CenteredMessage
        graphic={<Illustration name={nextStep ? 'products' : 'routes'} />}
        titleVariant="displayMedium"
        title={nextStep ? checklist.title(firstName) : checklist.completeTitle}
        message={nextStep ? checklist.message : checklist.completeMessage}
      />
      <View style={styles.progress}>
        <SegmentedProgress
          segments={steps.map(step => getSegmentStatus(step, nextStep))}
          style={styles.segments}
        />
        <ThemedText variant="labelMedium" color="onSurfaceVariant">
          {checklist.progress(countDoneSteps(steps), steps.length)}
        </ThemedText>
      </View>
      {steps.map(step => (
        <SetupStepCard
          key={step.key}
          step={step}
          isExpanded={step.key === (selectedKey ?? nextStep?.key)}
          isDisabled={isOffline}
          onExpand={() => setSelectedKey(step.key)}
          onAction={runAction}
        />
      ))}
    </>
  );
});

export const SetupChecklistScreen = observer(function SetupChecklistScreen({
  navigation,
}) {
  const {settings, isOffline} = useSession();
  const store = useRemoteRecord(setupProgressQuery);
  const progress = store.data;
  const steps = progress && listSetupSteps(progress, settings);
  const isComplete = steps?.every(step => step.isDone);
  // The team step is no prerequisite, because an admin can drive a route alone.
  const needsFirstOrder =
    progress?.hasProducts && progress.hasBuyers && !progress.hasOrders;

  // A finished step shows its tick, and its toast would cover the next step's buttons.
  useFocusEffect(hideToast);

  const footer = needsFirstOrder && (
    <ActionFooter>
      <ThemedButton
        variant={isComplete ? 'filled' : 'tonal'}
        label={checklist.firstOrder}
        isDisabled={isOffline}
        onPress={() => navigation.replace(SCREENS.orderEdit)}
      />
    </ActionFooter>
  );

  return (
    <ScreenContainer
      onBack={null}
      action={
        <ThemedButton
          variant="text"
          label={isComplete ? strings.common.done : checklist.finishLater}
          onPress={() => navigation.goBack()}
        />
      }
      footer={footer}>
      {steps ? (
        <ScreenScrollView store={store}>
          <SetupSteps steps={steps} />
        </ScreenScrollView>
      ) : (
        <MissingDataView store={store} />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  segments: {flex: 1},
});
