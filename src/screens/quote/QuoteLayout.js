import { ScrollView, StyleSheet } from 'react-native';
import { useIsWideWindow } from '../../components/hooks/use-is-wide-window';
import { PreviewLayout } from '../../components/PreviewLayout';
import { ScrollBody } from '../../components/Screen';
import { spacing } from '../../theme';

const MAX_PREVIEW_WIDTH = 500;

/** One scrolling column on a phone. In a wide window `preview` sits beside the rest. */
export function QuoteLayout({ notices, preview, controls, bar }) {
  const isWide = useIsWideWindow();
  if (!isWide) {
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
