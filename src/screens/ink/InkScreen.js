import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { PreviewLayout } from '../../components/PreviewLayout';
import { PriceBar } from '../../components/PriceBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { rateInkQuality } from '../../domain/ink/ink-quality';
import { selectJobOptions } from '../../store/working-job-selectors';
import { inkStrings, QUALITY_NOTES } from '../../strings/ink';
import { colors, metrics, radii, spacing } from '../../theme';
import { EstimateCard } from './EstimateCard';
import { InkSwatch } from './InkSwatch';
import { LevelCard } from './LevelCard';

const TONES_BY_RATING = { good: 'pass', fair: 'info', poor: 'warn' };

function QualityNotice() {
  const { paper, inkTier } = useSelector(selectJobOptions);
  return (
    <Notice
      tone={TONES_BY_RATING[rateInkQuality(paper.coating, inkTier.level)]}
      message={QUALITY_NOTES[paper.coating][inkTier.level]}
    />
  );
}

function Controls({ swatch }) {
  return (
    <ScrollBody>
      <View style={styles.levelCard}>
        {swatch}
        <LevelCard />
      </View>
      <QualityNotice />
      <EstimateCard />
    </ScrollBody>
  );
}

function renderWideSwatch() {
  return <InkSwatch cellSize={22} style={styles.wideSwatch} />;
}

export function InkScreen() {
  const isWide = useWindowDimensions().width >= metrics.wideWindowWidth;
  return (
    <Screen title={inkStrings.title}>
      {isWide ? (
        <PreviewLayout renderPreview={renderWideSwatch}>
          <Controls />
        </PreviewLayout>
      ) : (
        <Controls swatch={<InkSwatch cellSize={11} style={styles.swatch} />} />
      )}
      <PriceBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  levelCard: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  swatch: { height: 132 },
  wideSwatch: { flex: 1, margin: 2 * spacing.xl, borderRadius: radii.card },
});
