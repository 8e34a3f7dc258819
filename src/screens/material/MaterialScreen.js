import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ArtworkNotice } from '../../components/ArtworkNotice';
import { useSheetArtwork } from '../../components/hooks/use-sheet-artwork';
import { Notice } from '../../components/Notice';
import { PreviewLayout } from '../../components/PreviewLayout';
import { PriceBar } from '../../components/PriceBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { getMaterialAdvice } from '../../domain/material/material-advice';
import { selectJobOptions } from '../../store/working-job-selectors';
import { artworkStrings } from '../../strings/artwork';
import { ADVICE_MESSAGES, materialStrings } from '../../strings/material';
import { spacing } from '../../theme';
import { AdviceButton } from './AdviceButton';
import { FinishChipsCard } from './FinishChipsCard';
import { PapersCard } from './PapersCard';
import { SheetPreview } from './SheetPreview';

export function MaterialScreen({ navigation }) {
  const artwork = useSheetArtwork();
  const options = useSelector(selectJobOptions);
  const adviceCodes = getMaterialAdvice(options);
  const scrollRef = useRef(null);
  const choicesHeightRef = useRef(0);
  const chooseDesignAction = {
    icon: 'image-plus',
    label: materialStrings.chooseDesign,
    onPress: () => navigation.navigate('FitChecker'),
  };

  function handleChoicesLayout({ nativeEvent }) {
    choicesHeightRef.current = nativeEvent.layout.height;
  }

  function scrollToAdvice() {
    scrollRef.current.scrollTo({ y: choicesHeightRef.current + spacing.lg });
  }

  return (
    <Screen
      title={materialStrings.title}
      actions={artwork.frontStatus === 'none' ? [chooseDesignAction] : []}
    >
      <PreviewLayout
        renderPreview={size => (
          <>
            <SheetPreview artwork={artwork} {...size} />
            {adviceCodes.length > 0 && (
              <AdviceButton onPress={scrollToAdvice} />
            )}
          </>
        )}
      >
        <ScrollBody ref={scrollRef}>
          <View onLayout={handleChoicesLayout} style={styles.choices}>
            <PapersCard />
            <FinishChipsCard />
          </View>
          {adviceCodes.map(code => (
            <Notice key={code} tone="warn" message={ADVICE_MESSAGES[code]} />
          ))}
          {options.colorMode.isBlackOnly && (
            <Notice message={artworkStrings.blackOnly} />
          )}
          <ArtworkNotice artwork={artwork} />
          <Caption isCentered>{materialStrings.disclaimer}</Caption>
        </ScrollBody>
      </PreviewLayout>
      <PriceBar spansColumns />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
