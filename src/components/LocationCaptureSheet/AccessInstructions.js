import {Platform, StyleSheet, View} from 'react-native';

import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {CenteredMessage} from '../CenteredMessage/CenteredMessage';
import {IconTile} from '../IconTile/IconTile';
import {ListCard} from '../ListCard/ListCard';
import {ThemedText} from '../ThemedText/ThemedText';

const ICONS = {
  denied: 'map-marker-off-outline',
  approximate: 'map-marker-radius-outline',
  serviceDisabled: 'crosshairs-off',
};

/** Explains why `status`, a key of `ICONS`, blocks a capture, and which settings lift it. */
export function AccessInstructions({status}) {
  const {colors} = useAppTheme();
  const {title, message, steps} = strings.capture.access[status];
  const platformSteps = Platform.OS === 'android' ? steps.android : steps.ios;

  return (
    <View style={styles.instructions}>
      <CenteredMessage
        graphic={<IconTile icon={ICONS[status]} tone="warning" size={72} />}
        title={title}
        message={message}
      />
      <ListCard tone="neutral" isPadded style={styles.steps}>
        {platformSteps.map(([action, settingLabel], index) => (
          <View key={settingLabel} accessible style={styles.step}>
            <View style={[styles.number, {backgroundColor: colors.surface}]}>
              <ThemedText variant="labelLarge" allowFontScaling={false}>
                {index + 1}
              </ThemedText>
            </View>
            <ThemedText
              variant="bodyLarge"
              color="onSurfaceBody"
              style={styles.stepText}>
              {action}{' '}
              <ThemedText variant="titleMedium">{settingLabel}</ThemedText>
            </ThemedText>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: {gap: spacing.lg, paddingTop: spacing.sm},
  steps: {gap: spacing.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  number: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepText: {flex: 1},
});
