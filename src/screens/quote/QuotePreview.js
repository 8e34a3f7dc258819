import {
  ActivityIndicator,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { commonStrings } from '../../strings/common';
import { quoteStrings } from '../../strings/quote';
import { colors, shadows } from '../../theme';
import { getTranscript } from './quote-content';
import { useDocumentImage } from './use-document-image';

// The image ignores the system text size, so from this scale its text is repeated.
const MIN_TRANSCRIPT_FONT_SCALE = 1.3;

/** Covers the image with one screen-reader element for each part of the page. */
function TranscriptOverlay({ transcript }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      {transcript.map((lines, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={lines.join('\n')}
          style={{ flex: lines.length }}
          testID="quote-part"
        />
      ))}
    </View>
  );
}

function TranscriptCard({ transcript }) {
  return (
    <Card aria-hidden>
      {transcript.map((lines, index) => (
        <Text key={index}>{lines.join('\n')}</Text>
      ))}
    </Card>
  );
}

/** Shows the PNG that sharing `blocks` produces. */
export function QuotePreview({ content, blocks }) {
  const { fontScale } = useWindowDimensions();
  const { png, hasFailed, retryRender } = useDocumentImage(blocks);

  if (hasFailed) {
    return (
      <Notice
        tone="fail"
        title={quoteStrings.couldNotPrepare}
        actions={[{ label: commonStrings.tryAgain, onPress: retryRender }]}
      />
    );
  }
  if (!png) {
    return (
      <View style={[styles.page, styles.emptyPage]}>
        <ActivityIndicator
          accessible
          accessibilityLabel={quoteStrings.preparing}
          color={colors.primary}
        />
      </View>
    );
  }
  const transcript = getTranscript(content);
  return (
    <>
      <View style={[styles.page, { aspectRatio: png.widthPx / png.heightPx }]}>
        <Image
          aria-hidden
          source={{ uri: `data:image/png;base64,${png.base64}` }}
          // By default Android downsamples a tall image and fades each new one in.
          resizeMethod="none"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
          testID="quote-image"
        />
        <TranscriptOverlay transcript={transcript} />
      </View>
      {fontScale >= MIN_TRANSCRIPT_FONT_SCALE && (
        <TranscriptCard transcript={transcript} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  emptyPage: { aspectRatio: 0.7, justifyContent: 'center' },
});
