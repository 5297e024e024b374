import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../components/IconLabel/IconLabel';
import {ListCard} from '../../components/ListCard/ListCard';
import {TouchTarget} from '../../components/TouchTarget/TouchTarget';
import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useApplication} from '../../hooks/useApplication';
import {useAppTheme} from '../../hooks/useAppTheme';
import {THEME_PREFERENCES} from '../../models/application/ThemeStore';
import {ThemePreview} from './ThemePreview';

const text = strings.settings.theme;

function ThemeOption({preference, isSelected, onPress}) {
  const {colors} = useAppTheme();
  const label = text.preferences[preference];
  const borderStyle = isSelected
    ? {borderWidth: 2, borderColor: colors.primary}
    : {borderWidth: 1, borderColor: colors.outlineVariant};

  return (
    <TouchTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}>
      <View style={[styles.preview, borderStyle]}>
        <ThemePreview preference={preference} />
      </View>
      <IconLabel
        icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        iconSize={18}
        iconColor={isSelected ? 'primary' : 'outline'}
        label={label}
        variant="labelLarge"
        color={isSelected ? 'primary' : 'onSurfaceBody'}
        style={styles.label}
      />
    </TouchTarget>
  );
}

export const ThemeCard = observer(function ThemeCard() {
  const {theme} = useApplication();
  return (
    <ListCard role="radiogroup" aria-label={text.title} style={styles.card}>
      {THEME_PREFERENCES.map(preference => (
        <ThemeOption
          key={preference}
          preference={preference}
          isSelected={preference === theme.preference}
          onPress={() => theme.choosePreference(preference)}
        />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: spacing.sm},
  option: {flex: 1, gap: spacing.sm, padding: 6, borderRadius: radii.card},
  preview: {
    aspectRatio: 100 / 66,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  label: {justifyContent: 'center'},
});
