import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { JobThumbnail } from '../../components/JobThumbnail';
import { Row } from '../../components/Row';
import { Caption, Heading, Text } from '../../components/Text';
import { averageInkEstimates } from '../../domain/ink/estimate-ink-coverage';
import {
  selectBackDesign,
  selectFrontDesign,
  selectJobOptions,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { inkStrings } from '../../strings/ink';
import { getSideNoun } from '../../strings/job';
import { colors, spacing } from '../../theme';
import { ChooseDesignCard } from './ChooseDesignCard';
import { InkBars } from './InkBars';
import { LevelSuggestion } from './LevelSuggestion';
import { useInkEstimate } from './use-ink-estimate';

/** Returns `{ name, design, status, estimate }` for each printed side that has a design. */
function useDesignSides() {
  const frontDesign = useSelector(selectFrontDesign);
  const backDesign = useSelector(selectBackDesign);
  const sides = [
    { name: 'front', design: frontDesign, ...useInkEstimate(frontDesign) },
    { name: 'back', design: backDesign, ...useInkEstimate(backDesign) },
  ];
  return sides.filter(side => side.design);
}

/** The ink that the job's designs use, or the way to attach one. */
export function EstimateCard() {
  const job = useSelector(selectWorkingJob);
  const { colorMode } = useSelector(selectJobOptions);
  const sides = useDesignSides();
  const unreadableSide = sides.find(side => side.status === 'unreadable');

  if (sides.length === 0) {
    return (
      <ChooseDesignCard
        icon="image-search-outline"
        tone="info"
        title={inkStrings.noDesignTitle}
        message={inkStrings.noDesignMessage}
      />
    );
  }
  if (unreadableSide) {
    return (
      <ChooseDesignCard
        icon="image-broken-variant"
        tone="fail"
        title={inkStrings.unreadableTitle}
        message={inkStrings.formatUnreadableMessage(
          getSideNoun(job.foldStyle, unreadableSide.name),
        )}
        side={unreadableSide.name}
      />
    );
  }

  const estimate = sides.some(side => side.status === 'loading')
    ? null
    : averageInkEstimates(
        sides.map(side => side.estimate),
        colorMode.isBlackOnly,
      );
  return (
    <Card>
      <View>
        <Heading>{inkStrings.estimateTitle}</Heading>
        <Caption>
          {inkStrings.describeBasis(
            colorMode,
            sides.map(side => getSideNoun(job.foldStyle, side.name)),
          )}
        </Caption>
      </View>
      <Row style={styles.inks}>
        <View style={styles.thumbnails}>
          {sides.map(({ name, design }) => (
            <JobThumbnail key={name} job={{ ...job, designId: design.id }} />
          ))}
        </View>
        <InkBars estimate={estimate} isBlackOnly={colorMode.isBlackOnly} />
      </Row>
      {estimate ? (
        <LevelSuggestion coveragePct={Math.round(estimate.coveragePct)} />
      ) : (
        <Row>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="textSecondary">{inkStrings.estimating}</Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inks: {
    flexWrap: 'wrap',
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  thumbnails: { gap: spacing.xs },
});
