import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ArtworkNotice } from '../../components/ArtworkNotice';
import { useSheetArtwork } from '../../components/hooks/use-sheet-artwork';
import { Notice } from '../../components/Notice';
import { OneSidedNotice } from '../../components/OneSidedNotice';
import { PreviewLayout } from '../../components/PreviewLayout';
import { PriceBar } from '../../components/PriceBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getFoldAdvice } from '../../domain/folding/fold-advice';
import { getFoldStyleChanges } from '../../domain/folding/fold-style-changes';
import { CREASED_STYLES, isBoundStyle } from '../../domain/folding/fold-styles';
import { getPrintedDesignIds } from '../../domain/jobs/job-options';
import { selectSettings } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import {
  selectJobOptions,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { artworkStrings } from '../../strings/artwork';
import { foldStrings } from '../../strings/fold';
import { FoldPreview } from './FoldPreview';
import { PageCountCard } from './PageCountCard';
import { PanelsCard } from './PanelsCard';
import { PlaybackCard } from './PlaybackCard';
import { selectPiece } from './select-piece';
import { SizesCard } from './SizesCard';
import { StyleCard } from './StyleCard';
import { usePageCountScroll } from './use-page-count-scroll';
import { usePieceMaterial } from './use-piece-material';
import { usePlayback } from './use-playback';

const SIDES = ['front', 'back'];

function AdviceNotice({ advice, onSelectStyle }) {
  const { suggestedStyle } = advice;
  const actions = suggestedStyle && [
    {
      label: foldStrings.formatSwitchLabel(suggestedStyle),
      onPress: () => onSelectStyle(suggestedStyle),
    },
  ];
  return (
    <Notice
      tone="warn"
      message={foldStrings.describeAdvice(advice)}
      actions={actions}
    />
  );
}

export function FoldScreen() {
  const dispatch = useDispatch();
  const job = useSelector(selectWorkingJob);
  const { colorMode } = useSelector(selectJobOptions);
  const { units } = useSelector(selectSettings);
  const piece = useSelector(selectPiece);
  const { foldStyle } = piece;
  const artwork = useSheetArtwork();
  const material = usePieceMaterial(artwork);
  const playback = usePlayback(foldStyle);
  const { scrollProps, onCardLayout } = usePageCountScroll(piece);
  const [side, setSide] = useState('front');
  const advice = getFoldAdvice(piece);

  function selectStyle(selectedStyle) {
    const hasDesign = getPrintedDesignIds(job, colorMode).length > 0;
    dispatch(
      editJob(
        getFoldStyleChanges({ job, foldStyle: selectedStyle, hasDesign }),
      ),
    );
  }

  function showSide(selectedSide) {
    setSide(selectedSide);
    playback.revealPanels();
  }

  return (
    <Screen title={foldStrings.title}>
      <PreviewLayout
        renderPreview={size => (
          <FoldPreview
            {...size}
            side={side}
            material={material}
            progress={playback.progress}
          />
        )}
      >
        <ScrollBody {...scrollProps}>
          <PlaybackCard playback={playback} isFlat={foldStyle === 'flat'} />
          <SegmentedControl
            label={foldStrings.side}
            values={SIDES}
            labels={foldStrings.getViewLabels(foldStyle)}
            value={side}
            onChange={showSide}
          />
          <StyleCard selectedStyle={foldStyle} onSelect={selectStyle} />
          {isBoundStyle(foldStyle) && (
            <PageCountCard
              pageCount={piece.pageCount}
              onChange={pageCount => dispatch(editJob({ pageCount }))}
              onLayout={onCardLayout}
            />
          )}
          <OneSidedNotice />
          {advice && (
            <AdviceNotice advice={advice} onSelectStyle={selectStyle} />
          )}
          {CREASED_STYLES.includes(foldStyle) && (
            <PanelsCard piece={piece} side={side} units={units} />
          )}
          <SizesCard
            piece={piece}
            units={units}
            onChangeOrientation={orientation =>
              dispatch(editJob({ orientation }))
            }
          />
          {colorMode.isBlackOnly && (
            <Notice message={artworkStrings.blackOnly} />
          )}
          <ArtworkNotice artwork={artwork} />
        </ScrollBody>
      </PreviewLayout>
      <PriceBar spansColumns />
    </Screen>
  );
}
