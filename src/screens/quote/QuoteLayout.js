import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PreviewLayout } from '../../components/PreviewLayout';
import { ScrollBody } from '../../components/Screen';
import { metrics, spacing } from '../../theme';

const MAX_PREVIEW_WIDTH = 500;

/** One scrolling column on a phone. In a wide window `preview` sits beside the rest. */
export function QuoteLayout({ notices, preview, controls, bar }) {
  const { width } = useWindowDimensions();
  if (width < metrics.wideWindowWidth) {
    return (
      <>
        <ScrollBody>
          {notices}
          {preview}
          {controls}
        </ScrollBody>
        {bar}
      </>
    );
  }
  return (
    <PreviewLayout
      renderPreview={() => (
        <ScrollView contentContainerStyle={styles.preview}>
          {preview}
        </ScrollView>
      )}
    >
      <ScrollBody>
        {notices}
        {controls}
      </ScrollBody>
      {bar}
    </PreviewLayout>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: MAX_PREVIEW_WIDTH,
    padding: spacing.xl,
  },
});
