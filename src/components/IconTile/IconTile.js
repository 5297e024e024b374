import {StyleSheet, View} from 'react-native';

import {fontFamilies, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {getInitials, getToneForKey} from './tileAppearance';

/**
 * A decorative rounded square that shows an icon, a short text or initials.
 *
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} [props.name] Shown as initials.
 * @param {string} [props.text] Shown as given, for example "3rd".
 * @param {string | number} [props.colorKey] Equal keys get the same tone.
 * @param {string} [props.tone] Key of `toneRoles`; overrides `colorKey`.
 * @param {string} [props.fillColor] Colour role of a solid tile; overrides `tone`.
 * @param {number} [props.size]
 */
export function IconTile({
  icon,
  name,
  text,
  colorKey,
  tone = colorKey === undefined ? 'primary' : getToneForKey(colorKey),
  fillColor,
  size = 40,
}) {
  const {colors} = useAppTheme();
  const {container, content} = fillColor
    ? {container: fillColor, content: 'onPrimary'}
    : toneRoles[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors[container],
        },
      ]}>
      {icon ? (
        <ThemedIcon
          name={icon}
          size={Math.round(size * 0.54)}
          color={content}
        />
      ) : (
        <ThemedText
          variant={size > 40 ? 'titleLarge' : 'labelLarge'}
          color={content}
          allowFontScaling={false}
          style={styles.text}>
          {text ?? getInitials(name)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  text: {fontFamily: fontFamilies.bold},
});
