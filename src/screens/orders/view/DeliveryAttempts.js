import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useFormatters} from '../../../hooks/useFormatters';
import {RouteLinkRow} from './RouteLinkRow';

const {view} = strings.orders;

/** The routes that were finished without delivering the order. */
export const DeliveryAttempts = observer(function DeliveryAttempts({attempts}) {
  const {formatRecentInstant} = useFormatters();
  const {failure, stop} = strings.routes;
  if (attempts.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={view.attempts} style={styles.heading} />
      <ListCard>
        {attempts.map(
          (
            {routeId, failureReason, failureNote, attemptedByName, attemptedAt},
            index,
          ) => (
            <RouteLinkRow
              key={routeId}
              routeId={routeId}
              hasDivider={index > 0}
              leading={
                <IconTile
                  icon={
                    failureReason
                      ? 'close-circle-outline'
                      : 'minus-circle-outline'
                  }
                  tone={failureReason ? 'error' : 'neutral'}
                />
              }
              title={
                failureReason
                  ? view.failedAttempt(failure.reasons[failureReason])
                  : stop.notAttempted
              }
              support={view.attemptAuthor(
                attemptedByName,
                formatRecentInstant(attemptedAt),
              )}>
              {Boolean(failureNote) && (
                <ThemedText color="onSurfaceBody">{failureNote}</ThemedText>
              )}
            </RouteLinkRow>
          ),
        )}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs},
});
