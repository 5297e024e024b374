import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {CenteredMessage} from '../CenteredMessage/CenteredMessage';
import {IconTile} from '../IconTile/IconTile';
import {Illustration} from '../Illustration/Illustration';

/**
 * Fills the space of content that is empty, failed or not permitted.
 *
 * @param {object} props
 * @param {'orders' | 'routes' | 'buyers' | 'products'} [props.illustration]
 * @param {string} [props.icon] Used when there is no `illustration`.
 * @param {string} [props.tone] Tone of `icon`; a key of `toneRoles`.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {React.ReactNode} [props.action]
 */
export function EmptyListView({
  illustration,
  icon,
  tone,
  title,
  message,
  action,
  style,
}) {
  const graphic = illustration ? (
    <Illustration name={illustration} />
  ) : (
    icon && <IconTile icon={icon} tone={tone} size={72} />
  );
  return (
    <View style={[styles.view, style]}>
      <CenteredMessage graphic={graphic} title={title} message={message} />
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 352,
    padding: spacing.xxl,
  },
  action: {minWidth: 160, maxWidth: '100%', gap: spacing.sm},
});
