import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PaperSwatch } from '../../components/PaperSwatch';
import { scaleToLongSide } from '../../domain/format/fit-size';
import { colors, radii } from '../../theme';

const PICTURE_SIZE = 36;

const FINISH_ICONS = {
  'laminate-matte': 'layers-outline',
  'laminate-gloss': 'mirror-rectangle',
  'spot-uv': 'flare',
  foil: 'shimmer',
  'round-corners': 'rounded-corner',
  other: 'star-four-points-outline',
};

const INK_ICONS = {
  light: 'water-outline',
  medium: 'water-opacity',
  heavy: 'water',
};

const COLOR_ICONS_BY_SIDES = {
  1: 'palette-outline',
  2: 'palette-swatch-outline',
};

const ICON_GETTERS = {
  colorModes: ({ sides, isBlackOnly }) =>
    isBlackOnly ? 'circle-half-full' : COLOR_ICONS_BY_SIDES[sides],
  finishes: ({ kind }) => FINISH_ICONS[kind],
  inkTiers: ({ level }) => INK_ICONS[level],
  turnaroundTiers: ({ businessDays }) =>
    businessDays <= 2 ? 'clock-fast' : 'calendar-clock',
};

function SizeOutline({ size }) {
  if (size.widthMm === null || size.heightMm === null) {
    return <Icon name="crop-portrait" size={PICTURE_SIZE} color="border" />;
  }
  // Logarithmic, so that a business card and a poster both fit and still differ.
  const longSide = 7 * Math.log(Math.max(size.widthMm, size.heightMm)) - 12;
  return (
    <View
      style={[
        styles.outline,
        scaleToLongSide(size, Math.min(longSide, PICTURE_SIZE)),
      ]}
    />
  );
}

export function IconPicture({ name }) {
  return (
    <View style={[styles.picture, styles.iconCircle]}>
      <Icon name={name} size={20} />
    </View>
  );
}

export function OptionPicture({ group, option }) {
  if (group === 'papers') {
    return <PaperSwatch paper={option} size={PICTURE_SIZE} />;
  }
  return group === 'sizes' ? (
    <View style={styles.picture}>
      <SizeOutline size={option} />
    </View>
  ) : (
    <IconPicture name={ICON_GETTERS[group](option)} />
  );
}

const styles = StyleSheet.create({
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconCircle: { borderRadius: radii.pill, backgroundColor: colors.selected },
  outline: { borderWidth: 1.5, borderColor: colors.primary, borderRadius: 2 },
});
