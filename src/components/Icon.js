import { memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme';

/** A decorative icon. `color` is a key of the theme's colors. */
export const Icon = memo(function DecorativeIcon({
  name,
  size = 22,
  color = 'primary',
}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
