import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { Fill } from '../../components/Row';
import { ListBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PinnedTextScope } from '../../components/Text';
import { JOB_STATUSES } from '../../domain/jobs/job';
import { homeStrings } from '../../strings/home';
import { STATUS_LABELS } from '../../strings/job';
import { metrics, shadows, spacing } from '../../theme';
import { HomeNotices } from './HomeNotices';
import { JobActionSheet } from './JobActionSheet';
import { JobRow } from './JobRow';
import { StartButton } from './StartButton';
import { useJobFilter } from './use-job-filter';

const STATUS_FILTERS = ['all', ...JOB_STATUSES];
const STATUS_FILTER_LABELS = { all: homeStrings.allStatuses, ...STATUS_LABELS };
const FLOATING_BUTTON_HEIGHT = 56;
const SCROLLING_DRAW_DISTANCE = 250;

// Memoised, so that a search keystroke renders only the field and the rows.
const Notices = memo(HomeNotices);

const StatusFilter = memo(function JobStatusFilter(props) {
  return (
    <SegmentedControl
      label={homeStrings.statusFilter}
      values={STATUS_FILTERS}
      labels={STATUS_FILTER_LABELS}
      {...props}
    />
  );
});

const FloatingButton = memo(function FloatingStartButton({ bottom }) {
  return (
    <View style={[styles.floatingArea, { bottom }]}>
      <PinnedTextScope>
        <StartButton
          priceListLabel={homeStrings.completePriceList}
          style={styles.floatingButton}
        />
      </PinnedTextScope>
    </View>
  );
});

export function JobList() {
  const insets = useSafeAreaInsets();
  const { visibleJobs, ...filter } = useJobFilter();
  const [actionJob, setActionJob] = useState(null);
  const [drawDistance, setDrawDistance] = useState(0);
  const buttonBottom = insets.bottom + spacing.lg;

  function changeQuery(query) {
    // A keystroke can replace every row, so off-screen rows wait for a scroll.
    setDrawDistance(0);
    filter.setQuery(query);
  }

  const header = (
    <>
      <Notices />
      <SearchField
        label={homeStrings.search}
        value={filter.query}
        onChange={changeQuery}
        onFocus={filter.prepareSearch}
      />
      <StatusFilter value={filter.status} onChange={filter.setStatus} />
    </>
  );

  const noResults = (
    <EmptyState
      icon="magnify"
      title={homeStrings.noResultsTitle}
      message={homeStrings.noResultsMessage}
    >
      <Button
        label={homeStrings.showAllJobs}
        variant="secondary"
        onPress={filter.clearFilters}
      />
    </EmptyState>
  );

  return (
    <Fill>
      <ListBody
        header={header}
        data={visibleJobs}
        keyExtractor={job => job.id}
        drawDistance={drawDistance}
        onScroll={() => setDrawDistance(SCROLLING_DRAW_DISTANCE)}
        renderItem={({ item, index }) => (
          <JobRow
            job={item}
            isFirst={index === 0}
            isLast={index === visibleJobs.length - 1}
            onShowActions={setActionJob}
          />
        )}
        ListEmptyComponent={noResults}
        bottomPadding={buttonBottom + FLOATING_BUTTON_HEIGHT + spacing.lg}
        testID="job-list"
      />
      {visibleJobs.length > 0 && <FloatingButton bottom={buttonBottom} />}
      {actionJob && (
        <JobActionSheet job={actionJob} onClose={() => setActionJob(null)} />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  // As wide as the list, so that the button stays beside it on a tablet.
  floatingArea: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'flex-end',
    width: '100%',
    maxWidth: metrics.readableWidth,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  floatingButton: {
    minHeight: FLOATING_BUTTON_HEIGHT,
    boxShadow: shadows.floating,
  },
});
