import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListSheet } from '../../components/overlays/ListSheet';
import { Caption } from '../../components/Text';
import { formatLength } from '../../domain/format/format-length';
import { getSheetThicknessMm } from '../../domain/material/sheet-thickness';
import { selectPriceList, selectUnits } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectJobOptions } from '../../store/working-job-selectors';
import { joinDetails } from '../../strings/common';
import { materialStrings } from '../../strings/material';
import { optionStrings } from '../../strings/options';
import { spacing } from '../../theme';
import { PaperRow, PaperTile } from './PaperChoices';

const MAX_COUNT_WITHOUT_LIST = 10;

function PaperDetails({ paper }) {
  const units = useSelector(selectUnits);
  const thicknessMm = Number(getSheetThicknessMm(paper).toFixed(2));
  return (
    <Caption isCentered style={styles.details}>
      {joinDetails(
        optionStrings.describePaper(paper),
        materialStrings.formatThickness(formatLength(thicknessMm, units)),
      )}
    </Caption>
  );
}

export function PapersCard() {
  const dispatch = useDispatch();
  const { papers } = useSelector(selectPriceList);
  const selectedPaper = useSelector(state => selectJobOptions(state).paper);
  // The tiles start one before the job's paper, to show that there are more.
  const [initialIndex] = useState(
    Math.max(0, papers.indexOf(selectedPaper) - 1),
  );
  const [isListOpen, setListOpen] = useState(false);
  const tileListRef = useRef(null);

  const selectPaper = paper => dispatch(editJob({ paperId: paper.id }));

  function selectListedPaper(paper) {
    selectPaper(paper);
    setListOpen(false);
    tileListRef.current.scrollToItem({ item: paper, viewPosition: 0.5 });
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={materialStrings.paper}>
        <FlashList
          ref={tileListRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.tiles}
          data={papers}
          initialScrollIndex={initialIndex}
          keyExtractor={paper => paper.id}
          renderItem={({ item }) => (
            <PaperTile
              paper={item}
              isSelected={item === selectedPaper}
              onPress={() => selectPaper(item)}
            />
          )}
        />
      </View>
      <PaperDetails paper={selectedPaper} />
      {papers.length > MAX_COUNT_WITHOUT_LIST && (
        <Button
          variant="link"
          label={materialStrings.formatShowAllPapersLabel(papers.length)}
          onPress={() => setListOpen(true)}
        />
      )}
      {isListOpen && (
        <ListSheet
          title={materialStrings.paper}
          items={papers}
          selectedIndex={papers.indexOf(selectedPaper)}
          getSearchText={paper =>
            `${paper.label} ${optionStrings.describePaper(paper)}`
          }
          renderRow={paper => (
            <PaperRow
              paper={paper}
              isSelected={paper === selectedPaper}
              onPress={() => selectListedPaper(paper)}
            />
          )}
          onClose={() => setListOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  tiles: { paddingHorizontal: spacing.xs },
  details: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
