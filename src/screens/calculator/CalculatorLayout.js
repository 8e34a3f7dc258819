import { StyleSheet, View } from 'react-native';
import { useIsWideWindow } from '../../components/hooks/use-is-wide-window';
import { ScrollBody } from '../../components/Screen';
import { spacing } from '../../theme';
import { NonShrinkingColumn } from './NonShrinkingColumn';

/** One column of cards on a phone. In a wide window `costs` sit beside the rest. */
export function CalculatorLayout({ notices, inputs, tools, costs }) {
  const isWide = useIsWideWindow();
  // Both layouts are one tree, so turning a tablet keeps typed text and open sheets.
  const columnStyle = [styles.cards, isWide && styles.wideColumn];
  return (
    <ScrollBody
      maxWidth={isWide ? '100%' : undefined}
      testID="calculator-scroll"
    >
      {notices}
      <NonShrinkingColumn>
        <View style={[styles.cards, isWide && styles.wideLayout]}>
          <View style={columnStyle}>
            {inputs}
            {tools}
          </View>
          <View style={columnStyle}>{costs}</View>
        </View>
      </NonShrinkingColumn>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  wideLayout: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
});
