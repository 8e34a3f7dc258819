import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../theme';
import { estimateTextWidth } from './estimate-text-width';
import { WrappingRow } from './Row';
import { Caption, FittedText, Text } from './Text';

const MIN_TITLE_WIDTH = 64;
// The controls beside a tablet's preview can be this narrow.
const MAX_COLUMN_WIDTH = 380;
const COLUMN_PADDING = 4 * spacing.lg;

function getStopWidth({ detail }) {
  return Math.max(
    MIN_TITLE_WIDTH,
    estimateTextWidth(detail, typography.caption.fontSize),
  );
}

function StopTitle({ isSelected, ...props }) {
  return (
    <Text
      color={isSelected ? 'primary' : 'text'}
      isBold={isSelected}
      numberOfLines={1}
      {...props}
    />
  );
}

/**
 * Labels the few stops of a Slider, in a list if they do not fit under the stops.
 * Each of `stops` is `{ title, detail }`.
 */
export function SliderStopLabels({ stops, index }) {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth =
    stops.length * Math.max(...stops.map(getStopWidth)) * fontScale;
  if (rowWidth > Math.min(width, MAX_COLUMN_WIDTH) - COLUMN_PADDING) {
    return stops.map(({ title, detail }, stopIndex) => (
      <WrappingRow key={title} style={styles.listRow}>
        <StopTitle isSelected={stopIndex === index}>{title}</StopTitle>
        <FittedText variant="caption" color="textSecondary">
          {detail}
        </FittedText>
      </WrappingRow>
    ));
  }
  return (
    <View style={styles.labels}>
      {stops.map(({ title, detail }, stopIndex) => {
        const alignment = [
          styles.centered,
          stopIndex === 0 && styles.first,
          stopIndex === stops.length - 1 && styles.last,
        ];
        return (
          <View key={title} style={styles.stop}>
            <StopTitle isSelected={stopIndex === index} style={alignment}>
              {title}
            </StopTitle>
            <Caption style={alignment}>{detail}</Caption>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.xs },
  listRow: { justifyContent: 'space-between' },
  stop: { flex: 1 },
  centered: { textAlign: 'center' },
  first: { textAlign: 'left' },
  last: { textAlign: 'right' },
});
