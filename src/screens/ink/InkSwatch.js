import { StyleSheet, View } from 'react-native';
import { Canvas } from '@shopify/react-native-skia';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { PinnedTextScope } from '../../components/Text';
import { HalftoneScene } from '../../drawing/ink/HalftoneScene';
import { selectJobOptions } from '../../store/working-job-selectors';
import { inkStrings } from '../../strings/ink';
import { spacing } from '../../theme';

/** The job's ink level as a magnified halftone on the job's paper. */
export function InkSwatch({ cellSize, style }) {
  const { paper, inkTier, colorMode } = useSelector(selectJobOptions);
  return (
    <View
      accessible
      role="img"
      aria-label={inkStrings.describeSwatch({ paper, inkTier, colorMode })}
      style={[styles.swatch, { backgroundColor: paper.tint }, style]}
    >
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <HalftoneScene
          paper={paper}
          coveragePct={inkTier.coveragePct}
          isBlackOnly={colorMode.isBlackOnly}
          cellSize={cellSize}
        />
      </Canvas>
      <View style={styles.caption}>
        <PinnedTextScope>
          <Badge
            tone="neutral"
            icon="magnify"
            label={inkStrings.formatSwatchCaption(paper)}
          />
        </PinnedTextScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden' },
  canvas: { flex: 1 },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-start',
  },
});
