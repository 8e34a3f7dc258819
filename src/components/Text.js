import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts, fontScaleLimits, metrics, typography } from '../theme';

const FontScaleLimitContext = createContext(undefined);

/** Limits the scale of the text in `children`, which are pinned and do not scroll. */
export function PinnedTextScope({ children }) {
  return (
    <FontScaleLimitContext value={metrics.barFontScaleLimit}>
      {children}
    </FontScaleLimitContext>
  );
}

/** `variant` is a key of the theme's typography and `color` a key of its colors. */
export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...props
}) {
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    // Material's Text computes an unused contrast colour on every mount.
    <NativeText
      maxFontSizeMultiplier={fontScaleLimit ?? fontScaleLimits[variant]}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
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

/** One line that shrinks to fit its parent, so that an amount never breaks. */
export function FittedText({ style, ...props }) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.fitted, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  fitted: { maxWidth: '100%' },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
