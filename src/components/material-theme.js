import { defaultTheme } from '@react-native-material/core';
import { colors, radii, typography } from '../theme';

export const materialTheme = {
  ...defaultTheme,
  palette: {
    ...defaultTheme.palette,
    primary: { main: colors.primary, on: colors.onPrimary },
    surface: { main: colors.surface, on: colors.text },
  },
  // Material's Snackbar uses the medium shape and the body2 type.
  shapes: { ...defaultTheme.shapes, medium: { borderRadius: radii.field } },
  typography: { ...defaultTheme.typography, body2: typography.body },
};
