import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {strings} from '../../../constants/strings';
import {sizes} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSession} from '../../../hooks/useSession';

const {optimize, sequence: text} = strings.planner;
const {retry} = strings.common;

/** A smaller gain would be shown as 0.0 mi. */
const MINIMUM_SHOWN_SAVING_M = 100;

function describeOptimization(savedDistanceM, formatDistance) {
  if (savedDistanceM === 0) {
    return text.alreadyShortest;
  }
  return savedDistanceM >= MINIMUM_SHOWN_SAVING_M
    ? text.distanceSaved(formatDistance(savedDistanceM))
    : text.optimized;
}

function getBannerProps(route, formatDistance) {
  const onAction = () => route.optimizeStops();
  if (route.excessStopCount > 0) {
    return {tone: 'error', title: text.overLimit(route.excessStopCount)};
  }
  if (route.pendingRequest === 'optimization') {
    return {icon: 'timer-sand', title: text.optimizing};
  }
  if (route.optimizationFailed) {
    return {
      tone: 'warning',
      ...text.optimizationFailed,
      actionLabel: optimize,
      onAction,
    };
  }
  if (!route.estimate && !route.pendingRequest) {
    return {
      tone: 'warning',
      title: text.estimateFailed,
      actionLabel: retry,
      onAction: () => route.loadEstimate(),
    };
  }
  if (route.isOptimized) {
    const title = describeOptimization(route.savedDistanceM, formatDistance);
    return {tone: 'success', title};
  }
  return {
    icon: 'swap-vertical',
    title: text.manual,
    actionLabel: optimize,
    onAction,
  };
}

/** Says where the stop sequence came from, and offers Optimize unless it is optimal. */
export const SequenceStatusBanner = observer(function SequenceStatusBanner({
  route,
}) {
  const {isOffline} = useSession();
  const {formatDistance} = useFormatters();
  const {actionLabel, ...bannerProps} = getBannerProps(route, formatDistance);
  return (
    <AlertBanner
      {...bannerProps}
      actionLabel={!isOffline && actionLabel}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  // One height with and without an action, so that a drop does not shift the list.
  banner: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
