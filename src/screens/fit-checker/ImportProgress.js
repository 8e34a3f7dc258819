import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { colors, metrics, radii, shadows, spacing } from '../../theme';

export function ImportProgress() {
  return (
    <Row style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.onPrimary} />
      <Text color="onPrimary" maxFontSizeMultiplier={metrics.barFontScaleLimit}>
        {fitCheckerStrings.readingDesign}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
});
