import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Caption, Text } from './Text';

/** Labels the few stops of a Slider. Each of `stops` is `{ title, detail }`. */
export function SliderStopLabels({ stops, index }) {
  return (
    <View style={styles.labels}>
      {stops.map(({ title, detail }, stopIndex) => {
        const isSelected = stopIndex === index;
        const alignment = [
          styles.centered,
          stopIndex === 0 && styles.first,
          stopIndex === stops.length - 1 && styles.last,
        ];
        return (
          <View key={title} style={styles.stop}>
            <Text
              color={isSelected ? 'primary' : 'text'}
              isBold={isSelected}
              numberOfLines={1}
              style={alignment}
            >
              {title}
            </Text>
            <Caption style={alignment}>{detail}</Caption>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.xs },
  stop: { flex: 1 },
  centered: { textAlign: 'center' },
  first: { textAlign: 'left' },
  last: { textAlign: 'right' },
});
