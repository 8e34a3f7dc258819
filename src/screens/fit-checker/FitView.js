import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { OneSidedNotice } from '../../components/OneSidedNotice';
import { PageCountNotice } from '../../components/PageCountNotice';
import { PreviewLayout } from '../../components/PreviewLayout';
import { ScrollBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getBleedFinding } from '../../domain/preflight/check-fit';
import {
  selectImportError,
  selectIsImporting,
} from '../../store/candidates-slice';
import {
  describeImportError,
  designImportStrings,
} from '../../strings/design-import';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { getSideLabels } from '../../strings/job';
import { AdviceCard } from './AdviceCard';
import { AttachmentCard } from './AttachmentCard';
import { EdgeHintsCard } from './edge-hints/EdgeHintsCard';
import { useEdgeHints } from './edge-hints/use-edge-hints';
import { ExportGuideCard } from './ExportGuideCard';
import { FitActionBar } from './FitActionBar';
import { ImportProgress } from './ImportProgress';
import { ProofView } from './proof/ProofView';
import { useMissingFile } from './use-missing-file';
import { VerdictsCard } from './VerdictsCard';

/** Returns a key that resets the proof's zoom for another design or size. */
function getProofKey({ design, trimSize }) {
  return [design?.id, trimSize.widthMm, trimSize.heightMm].join();
}

/** The proof, the findings and the actions for one element of selectFits. */
export function FitView({ fit, sides, onChooseDesign, onShowSide }) {
  const isImporting = useSelector(selectIsImporting);
  const importError = useSelector(selectImportError);
  const isFileMissing = useMissingFile(fit.design);
  const visibleFit = isFileMissing
    ? { ...fit, design: null, result: null }
    : fit;
  const edgeHints = useEdgeHints(visibleFit);
  const proofRef = useRef(null);
  const scrollRef = useRef(null);

  // An import's error or verdicts appear at the top.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [importError, fit.design?.id]);

  const renderProof = size => (
    <ProofView
      key={getProofKey(visibleFit)}
      ref={proofRef}
      fit={visibleFit}
      size={size}
      highlightRects={edgeHints.hints.map(hint => hint.rect)}
    >
      {isImporting && <ImportProgress />}
      {!isImporting && !visibleFit.design && (
        <Icon
          name={isFileMissing ? 'image-broken-variant' : 'image-outline'}
          size={48}
          color="border"
        />
      )}
    </ProofView>
  );

  return (
    <>
      <PreviewLayout renderPreview={renderProof}>
        <ScrollBody ref={scrollRef}>
          <PageCountNotice />
          {sides.length > 1 && (
            <SegmentedControl
              label={fitCheckerStrings.side}
              values={sides}
              labels={getSideLabels(fit.foldStyle)}
              value={fit.side}
              onChange={onShowSide}
            />
          )}
          {importError && (
            <Notice
              tone="fail"
              {...describeImportError(importError, fit)}
              testID="import-error"
            />
          )}
          {isFileMissing && (
            <Notice
              tone="fail"
              title={designImportStrings.missingTitle}
              message={designImportStrings.formatMissingMessage(
                fitCheckerStrings.getDesignName(fit),
              )}
            />
          )}
          {visibleFit.design ? (
            <>
              <VerdictsCard fit={fit} />
              <AdviceCard fit={fit} />
              <EdgeHintsCard
                edgeHints={edgeHints}
                isBleedMissing={getBleedFinding(fit) === 'no-bleed'}
                onSelect={hint => proofRef.current.zoomToRect(hint.rect)}
              />
            </>
          ) : (
            <ExportGuideCard fit={fit} />
          )}
          <OneSidedNotice />
          {fit.design && <AttachmentCard fit={fit} />}
        </ScrollBody>
      </PreviewLayout>
      <FitActionBar
        fit={visibleFit}
        onChooseDesign={onChooseDesign}
        onShowSide={onShowSide}
      />
    </>
  );
}
