import { StyleSheet, View } from 'react-native';
import { useIsWideWindow } from '../../components/hooks/use-is-wide-window';
import { ScrollBody } from '../../components/Screen';
import { spacing } from '../../theme';
import { NonShrinkingColumn } from './NonShrinkingColumn';

/** One column of cards on a phone. In a wide window `costs` sit beside the rest. */
export function CalculatorLayout({ notices, inputs, tools, costs }) {
  const isWide = useIsWideWindow();
  if (!isWide) {
    return (
      <ScrollBody testID="calculator-scroll">
        {notices}
        {inputs}
        <NonShrinkingColumn>
          {tools}
          {costs}
        </NonShrinkingColumn>
      </ScrollBody>
    );
  }
  return (
    <ScrollBody maxWidth="100%" testID="calculator-scroll">
      {notices}
      <NonShrinkingColumn>
        <View style={styles.columns}>
          <View style={styles.column}>
            {inputs}
            {tools}
          </View>
          <View style={styles.column}>{costs}</View>
        </View>
      </NonShrinkingColumn>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
});
