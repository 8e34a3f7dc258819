import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatPercent } from '../../domain/format/format-number';
import { getInkPct } from '../../domain/ink/estimate-ink-coverage';
import { getPrintedInks } from '../../domain/ink/process-inks';
import { INK_LABELS } from '../../strings/ink';
import { colors, inkColors, radii, spacing } from '../../theme';

// Widths at a font scale of 1.
const LABEL_WIDTH = 54;
const VALUE_WIDTH = 36;
const MIN_BARS_WIDTH = 150;

function InkBar({ ink, estimate }) {
  const { fontScale } = useWindowDimensions();
  const inkPct = estimate ? Math.round(getInkPct(estimate, ink)) : 0;
  return (
    <Row accessible style={styles.row} testID={`ink-bar-${ink}`}>
      <Text variant="caption" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {INK_LABELS[ink]}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${inkPct}%`, backgroundColor: inkColors[ink] },
          ]}
        />
      </View>
      <Text
        variant="caption"
        style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}
      >
        {estimate && formatPercent(inkPct)}
      </Text>
    </Row>
  );
}

/** A bar for each printed ink. The bars are empty while `estimate` is null. */
export function InkBars({ estimate, isBlackOnly }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.bars, { flexBasis: MIN_BARS_WIDTH * fontScale }]}>
      {getPrintedInks(isBlackOnly).map(ink => (
        <InkBar key={ink} ink={ink} estimate={estimate} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexGrow: 1,
    maxWidth: '100%',
    alignSelf: 'stretch',
    justifyContent: 'space-around',
    gap: spacing.xs,
  },
  row: { gap: spacing.sm },
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  fill: { height: '100%', borderRadius: radii.pill },
  value: { textAlign: 'right' },
});
