import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsWideWindow } from '../../components/hooks/use-is-wide-window';
import { Notice } from '../../components/Notice';
import { PreviewLayout } from '../../components/PreviewLayout';
import { PriceBar } from '../../components/PriceBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { rateInkQuality } from '../../domain/ink/ink-quality';
import { selectJobOptions } from '../../store/working-job-selectors';
import { inkStrings } from '../../strings/ink';
import { colors, radii } from '../../theme';
import { EstimateCard } from './EstimateCard';
import { InkSwatch } from './InkSwatch';
import { LevelCard } from './LevelCard';

const WIDE_SWATCH_FRACTION = 0.78;
const TONES_BY_RATING = { good: 'pass', fair: 'info', poor: 'warn' };

function QualityNotice() {
  const { paper, inkTier, colorMode } = useSelector(selectJobOptions);
  return (
    <Notice
      tone={TONES_BY_RATING[rateInkQuality(paper.coating, inkTier.level)]}
      message={inkStrings.describeQuality({ paper, inkTier, colorMode })}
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

function renderWideSwatch({ width, height }) {
  const side = WIDE_SWATCH_FRACTION * Math.min(width, height);
  return (
    <View style={styles.widePreview}>
      <InkSwatch
        cellSize={16}
        style={[styles.wideSwatch, { width: side, height: side }]}
      />
    </View>
  );
}

export function InkScreen() {
  const isWide = useIsWideWindow();
  return (
    <Screen title={inkStrings.title}>
      {isWide ? (
        <PreviewLayout renderPreview={renderWideSwatch}>
          <Controls />
        </PreviewLayout>
      ) : (
        <Controls swatch={<InkSwatch cellSize={11} style={styles.swatch} />} />
      )}
      <PriceBar spansColumns />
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
  widePreview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wideSwatch: { borderRadius: radii.card },
});
