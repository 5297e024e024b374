import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {ORDER_STATUS_APPEARANCES} from '../../../components/OrderStatusChip/OrderStatusChip';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {useFormatters} from '../../../hooks/useFormatters';

const {statuses, view} = strings.orders;
const MARKER_SIZE = 28;

function listSteps(order) {
  return [
    {
      status: 'unrouted',
      instant: order.createdAt,
      userName: order.createdByName,
    },
    {status: 'routed', instant: order.routedAt, userName: order.routedByName},
    {
      status: 'delivered',
      instant: order.deliveredAt,
      userName: order.deliveredByName,
    },
    {
      status: 'archived',
      instant: order.archivedAt,
      userName: order.archivedByName,
    },
  ];
}

/** "Dana Whitlock" becomes "Dana W.", which fits a quarter of the card. */
function abbreviateName(displayName) {
  const [firstName, ...otherNames] = displayName.split(/\s+/);
  const [lastInitial] = otherNames.at(-1) ?? '';
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

function StepMarker({status, isReached, isCurrent}) {
  const {colors} = useAppTheme();
  if (!isReached) {
    return (
      <View
        style={[
          styles.pendingMarker,
          {borderColor: colors.outline, backgroundColor: colors.surface},
        ]}
      />
    );
  }
  return (
    <View
      style={[
        styles.marker,
        {backgroundColor: isCurrent ? colors.primary : colors.primaryContainer},
      ]}>
      <ThemedIcon
        name={isCurrent ? ORDER_STATUS_APPEARANCES[status].icon : 'check-bold'}
        size={16}
        color={isCurrent ? 'onPrimary' : 'onPrimaryContainer'}
      />
    </View>
  );
}

function StepCaption(textProps) {
  return (
    <ThemedText
      variant="bodySmall"
      color="onSurfaceVariant"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      {...textProps}
    />
  );
}

const TimelineStep = observer(function TimelineStep({
  status,
  instant,
  userName,
  isReached,
  isCurrent,
}) {
  const {formatDay, formatRecentInstant} = useFormatters();
  const label = statuses[status];
  const reachedColor = isCurrent ? 'primary' : 'onSurface';
  return (
    <View
      accessible
      aria-label={
        isReached
          ? view.reachedStep(label, formatRecentInstant(instant), userName)
          : view.pendingStep(label)
      }
      style={styles.step}>
      <StepMarker status={status} isReached={isReached} isCurrent={isCurrent} />
      <StepCaption
        variant="labelMedium"
        color={isReached ? reachedColor : 'onSurfaceVariant'}>
        {label}
      </StepCaption>
      {isReached && (
        <>
          <StepCaption>{formatDay(instant)}</StepCaption>
          <StepCaption>{abbreviateName(userName)}</StepCaption>
        </>
      )}
    </View>
  );
});

/** The four statuses of `order`, with who moved it to each and when. */
export function OrderStatusTimeline({order}) {
  const {colors} = useAppTheme();
  const steps = listSteps(order);
  const currentIndex = steps.findIndex(step => step.status === order.status);
  const progressPercent = (100 * currentIndex) / (steps.length - 1);

  return (
    <View style={styles.timeline}>
      <View style={[styles.track, {backgroundColor: colors.outlineVariant}]}>
        <View
          style={[
            styles.progress,
            {width: `${progressPercent}%`, backgroundColor: colors.primary},
          ]}
        />
      </View>
      {steps.map((step, index) => (
        <TimelineStep
          key={step.status}
          {...step}
          isReached={index <= currentIndex}
          isCurrent={index === currentIndex}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    marginTop: spacing.lg,
    marginBottom: spacing.md,
    marginHorizontal: spacing.xs,
  },
  // The track runs from the centre of the first step to that of the last.
  track: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '12.5%',
    right: '12.5%',
  },
  progress: {height: 2},
  step: {flex: 1, alignItems: 'center', paddingHorizontal: 2},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: MARKER_SIZE / 2,
  },
  pendingMarker: {
    width: MARKER_SIZE / 2,
    height: MARKER_SIZE / 2,
    marginTop: MARKER_SIZE / 4,
    marginBottom: MARKER_SIZE / 4 + spacing.sm,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 4,
  },
});
