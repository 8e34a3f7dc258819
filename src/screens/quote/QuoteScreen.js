import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useDocumentShare } from '../../components/hooks/use-document-share';
import { NoPriceView } from '../../components/NoPriceView';
import { PriceChangeNotice } from '../../components/PriceChangeNotice';
import { RemovedOptionNotice } from '../../components/RemovedOptionNotice';
import { Screen } from '../../components/Screen';
import { selectPrice } from '../../store/working-job-selectors';
import { quoteStrings } from '../../strings/quote';
import { QuoteLayout } from './QuoteLayout';
import { QuoteOptionsCard } from './QuoteOptionsCard';
import { QuotePreview } from './QuotePreview';
import { useQuote } from './use-quote';

// Not stored, so that the shop's rates never reach the next customer by accident.
const DEFAULT_EXTRAS = { hasBreakdown: false, hasOtherQuantities: false };

function QuoteNotices() {
  return (
    <>
      <RemovedOptionNotice message={quoteStrings.optionRemovedMessage} />
      <PriceChangeNotice />
    </>
  );
}

function QuoteView() {
  const [extras, setExtras] = useState(DEFAULT_EXTRAS);
  const { content, blocks } = useQuote(extras);
  const { isSharing, shareDocument } = useDocumentShare();

  function shareQuote() {
    shareDocument({
      title: `${quoteStrings.title} ${content.jobName}`,
      createBlocks: () => blocks,
    });
  }

  return (
    <QuoteLayout
      notices={<QuoteNotices />}
      preview={<QuotePreview content={content} blocks={blocks} />}
      controls={<QuoteOptionsCard extras={extras} onChange={setExtras} />}
      bar={
        <BottomBar>
          <Button
            label={quoteStrings.share}
            icon="share-variant-outline"
            isBusy={isSharing || !blocks}
            onPress={shareQuote}
            style={styles.shareButton}
            testID="share-quote-button"
          />
        </BottomBar>
      }
    />
  );
}

export function QuoteScreen() {
  const hasPrice = useSelector(state => selectPrice(state) !== null);
  return (
    <Screen title={quoteStrings.title}>
      {hasPrice ? (
        <QuoteView />
      ) : (
        <NoPriceView
          icon="book-open-page-variant-outline"
          title={quoteStrings.noPriceTitle}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shareButton: { flex: 1 },
});
