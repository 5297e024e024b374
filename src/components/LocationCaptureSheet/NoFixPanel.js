import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {strings} from '../../constants/strings';
import {CenteredMessage} from '../CenteredMessage/CenteredMessage';
import {IconTile} from '../IconTile/IconTile';
import {ListCard} from '../ListCard/ListCard';

const GRAPHICS = {
  requestingAccess: (
    <IconTile icon="map-marker-question-outline" tone="surface" size={56} />
  ),
  searching: <ActivityIndicator aria-hidden size={48} />,
  timedOut: <IconTile icon="timer-alert-outline" tone="warning" size={56} />,
  unavailable: <IconTile icon="crosshairs-question" tone="warning" size={56} />,
};

/** Takes the place of the map and the meter while `status` has produced no fix. */
export function NoFixPanel({status}) {
  return (
    <ListCard tone="neutral" isPadded aria-live="polite" style={styles.panel}>
      <CenteredMessage
        graphic={GRAPHICS[status]}
        titleVariant="titleLarge"
        {...strings.capture.noFix[status]}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  panel: {minHeight: 342, justifyContent: 'center'},
});
