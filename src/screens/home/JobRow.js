import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { StatusBadge } from '../../components/Badge';
import { ListCardSegment } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { JobThumbnail } from '../../components/JobThumbnail';
import { Fill, Row, WrappingFill, WrappingRow } from '../../components/Row';
import { Caption, FittedText, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/format/format-money';
import { canPriceJob } from '../../domain/jobs/job-options';
import { hasPriceChanged } from '../../domain/pricing/cached-total';
import { findById } from '../../domain/records';
import { selectPriceList } from '../../store/data-slice';
import { joinDetails } from '../../strings/common';
import { homeStrings } from '../../strings/home';
import { jobStrings } from '../../strings/job';
import { colors, radii, spacing } from '../../theme';
import { useHomeNavigation } from './use-home-navigation';

function getWarning(job, priceList) {
  if (!canPriceJob(job, priceList)) {
    return homeStrings.missingPrices;
  }
  return joinDetails(
    job.hasRemovedOption && jobStrings.optionRemoved,
    hasPriceChanged(job, priceList) && jobStrings.pricesChanged,
    priceList.isSample && jobStrings.samplePrices,
  );
}

const MoreIcon = memo(function CircledMoreIcon() {
  return (
    <View style={styles.moreCircle}>
      <Icon name="dots-horizontal" size={18} />
    </View>
  );
});

export const JobRow = memo(function JobListRow({
  job,
  isFirst,
  isLast,
  onShowActions,
}) {
  const priceList = useSelector(selectPriceList);
  const { showJob } = useHomeNavigation();
  const warning = getWarning(job, priceList);
  return (
    <ListCardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        onPress={() => showJob(job.id)}
        onLongPress={() => onShowActions(job)}
        style={styles.row}
        testID="job-row"
      >
        <JobThumbnail job={job} />
        <Fill>
          <WrappingRow style={styles.titleLine}>
            <WrappingFill>
              <Text variant="heading" color="primary" numberOfLines={2}>
                {job.name}
              </Text>
            </WrappingFill>
            <FittedText variant="heading">
              {formatMoney(job.totalCached, job.currency)}
            </FittedText>
          </WrappingRow>
          <Caption>
            {homeStrings.describeJob(
              job,
              findById(priceList.sizes, job.sizeId),
            )}
          </Caption>
          <Row style={styles.statusLine}>
            <StatusBadge status={job.status} />
            {warning !== '' && (
              <Caption color="warn" style={styles.warning}>
                {warning}
              </Caption>
            )}
          </Row>
        </Fill>
      </Touchable>
      <Touchable
        aria-label={homeStrings.formatMoreActionsLabel(job.name)}
        onPress={() => onShowActions(job)}
        style={styles.moreButton}
      >
        <MoreIcon />
      </Touchable>
    </ListCardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleLine: { alignItems: 'flex-start' },
  statusLine: {
    flexWrap: 'wrap',
    rowGap: 2,
    columnGap: spacing.sm,
    marginTop: 6,
    marginRight: 32,
  },
  warning: { flexShrink: 1, fontSize: 12 },
  moreButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: 2,
    padding: spacing.sm,
    borderRadius: radii.pill,
  },
  moreCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inactive,
    borderRadius: radii.pill,
  },
});
