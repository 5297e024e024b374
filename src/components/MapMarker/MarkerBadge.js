import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme';

const CASING_WIDTH = 2;
const HALO_WIDTH = 9;

/** Android draws a marker into a bitmap of its size, which must contain the shadow. */
const SHADOW_MARGIN = 4;

/** The size of the marker that holds a badge of `width` by `height`. */
export function getMarkerSize({width, height, hasHalo}) {
  const margin = hasHalo ? HALO_WIDTH : SHADOW_MARGIN;
  return {width: width + 2 * margin, height: height + 2 * margin};
}

/**
 * A filled shape on a surface-coloured casing. Colours are roles; with
 * `outlineColor` the casing takes that colour instead.
 */
export function MarkerBadge({shape, fillColor, outlineColor, children}) {
  const {colors, shadows} = useAppTheme();
  const {width, height, hasHalo, cornerRadius = height} = shape;
  const casingStyle = {
    width: width + 2 * CASING_WIDTH,
    height: height + 2 * CASING_WIDTH,
    borderRadius: cornerRadius + CASING_WIDTH,
    backgroundColor: colors[outlineColor ?? 'surface'],
    boxShadow: shadows.thumb,
  };
  const fillStyle = {
    width,
    height,
    borderRadius: cornerRadius,
    backgroundColor: colors[fillColor],
  };

  return (
    <View style={[styles.centered, getMarkerSize(shape)]}>
      {hasHalo && (
        <View style={[styles.halo, {backgroundColor: colors[fillColor]}]} />
      )}
      <View style={[styles.centered, casingStyle]}>
        <View style={[styles.centered, fillStyle]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  halo: {position: 'absolute', inset: 0, borderRadius: 100, opacity: 0.2},
});
