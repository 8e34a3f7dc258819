import { StyleSheet } from 'react-native';
import { Text as MaterialText } from '@react-native-material/core';
import { colors, fonts } from '../theme';

/** `variant` is a key of the theme's typography and `color` a key of its colors. */
export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...props
}) {
  return (
    <MaterialText
      variant={variant}
      color={colors[color]}
      style={[isBold && styles.bold, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

export function Heading(props) {
  return <Text role="heading" variant="heading" color="primary" {...props} />;
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
