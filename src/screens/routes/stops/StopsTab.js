import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedRefreshControl} from '../../../components/ThemedRefreshControl/ThemedRefreshControl';
import {strings} from '../../../constants/strings';
import {radii, spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {useSession} from '../../../hooks/useSession';
import {useUncoveredBottomInset} from '../../../hooks/useUncoveredBottomInset';
import {groupStops} from '../../../models/routes/routeProgress';
import {StartRouteButton} from '../StartRouteButton';
import {NextStopCard} from './NextStopCard';
import {PANEL_OVERLAP, StopsMap} from './StopsMap';
import {StopsSummary} from './StopsSummary';
import {StopTimeline} from './StopTimeline';
import {UndeliveredStopCard} from './UndeliveredStopCard';

const {view} = strings.routes;

export const StopsTab = observer(function StopsTab({
  store,
  route,
  canDrive,
  routeNavigation: {segments, openLink},
  onOpenOverlay,
}) {
  const {colors} = useAppTheme();
  const {isOffline} = useSession();
  const bottomInset = useUncoveredBottomInset();
  const {nextStop, upcomingStops, undeliveredStops, deliveredStops} =
    groupStops(route);
  const canStart = canDrive && route.status === 'planned';
  const canComplete = canDrive && route.status === 'in_progress';
  const scrollViewRef = useRef(null);
  const nextBuyerId = nextStop?.buyerId;

  useEffect(() => {
    scrollViewRef.current.scrollTo({y: 0});
  }, [nextBuyerId]);

  const openStop = ({buyerId}) => onOpenOverlay({name: 'stop', buyerId});
  const openNavigation = () =>
    segments.length === 1
      ? openLink(segments[0])
      : onOpenOverlay({name: 'navigation'});

  const completeButton = (
    <ThemedButton
      variant={nextStop ? 'outlined' : 'filled'}
      icon="flag-checkered"
      label={view.finish}
      isDisabled={isOffline}
      onPress={() => onOpenOverlay({name: 'complete'})}
    />
  );
  const footerButton = canStart ? (
    <StartRouteButton store={store} route={route} />
  ) : (
    canComplete && !nextStop && completeButton
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<ThemedRefreshControl store={store} />}
        contentContainerStyle={styles.content}>
        <StopsMap
          route={route}
          onStopPress={openStop}
          onOpen={openNavigation}
        />
        <View
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: spacing.lg + (footerButton ? 0 : bottomInset),
            },
          ]}>
          <StopsSummary route={route} />
          {nextStop && (
            <NextStopCard
              store={store}
              stop={nextStop}
              canDrive={canDrive}
              onPress={() => openStop(nextStop)}
            />
          )}
          <StopTimeline stops={upcomingStops} onStopPress={openStop} />
          {nextStop && undeliveredStops.length + deliveredStops.length > 0 && (
            <SectionHeading title={view.doneHeading} style={styles.heading} />
          )}
          {undeliveredStops.map(stop => (
            <UndeliveredStopCard
              key={stop.id}
              stop={stop}
              onPress={() => openStop(stop)}
            />
          ))}
          <StopTimeline stops={deliveredStops} onStopPress={openStop} />
          {canComplete && nextStop && completeButton}
        </View>
      </ScrollView>
      {footerButton && <ActionFooter>{footerButton}</ActionFooter>}
    </>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  panel: {
    flexGrow: 1,
    gap: spacing.sm,
    marginTop: -PANEL_OVERLAP,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  heading: {paddingTop: spacing.xs, paddingBottom: 0},
});
