import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { useAnnouncement } from '../../../components/hooks/use-announcement';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { edgeHintStrings as strings } from '../../../strings/edge-hints';
import { colors } from '../../../theme';

const MAX_ZOOM_ASPECT_RATIO = 8;

const BADGES_BY_STATUS = {
  clear: { tone: 'info', icon: 'check' },
  found: { tone: 'warn', icon: 'eye-outline' },
  'cannot-tell': { tone: 'neutral', icon: 'help-circle-outline' },
};

// Zooming to the whole of a long edge would magnify nothing.
function limitRectLength(rect) {
  return {
    ...rect,
    width: Math.min(rect.width, rect.height * MAX_ZOOM_ASPECT_RATIO),
    height: Math.min(rect.height, rect.width * MAX_ZOOM_ASPECT_RATIO),
  };
}

function groupHints(hints) {
  const hintsByKey = {};
  for (const hint of hints) {
    const key = `${hint.kind}-${hint.edge}`;
    hintsByKey[key] = [...(hintsByKey[key] ?? []), hint];
  }
  return Object.entries(hintsByKey);
}

/** The `hints` of one kind on one edge. Each tap selects the next. */
function HintRow({ hints, isBleedMissing, onSelect }) {
  const [pressCount, setPressCount] = useState(0);
  const { kind, edge } = hints[0];

  function selectNextHint() {
    const hint = hints[pressCount % hints.length];
    onSelect({ ...hint, rect: limitRectLength(hint.rect) });
    setPressCount(pressCount + 1);
  }

  return (
    <ListRow
      title={strings.hintTitles[kind](edge)}
      detail={strings.formatHintDetail({
        kind,
        areaCount: hints.length,
        isBleedMissing,
      })}
      leading={<Icon name={`border-${edge}-variant`} color="warn" />}
      onPress={selectNextHint}
    >
      <Icon name="magnify-plus-outline" color="link" />
    </ListRow>
  );
}

/**
 * Shows the result of useEdgeHints. `onSelect` receives the hint that is tapped,
 * with its `rect` cut down to the part to zoom to.
 */
export function EdgeHintsCard({ edgeHints, isBleedMissing, onSelect }) {
  const { status, hints, uncertainEdges } = edgeHints;
  const badgeLabel = strings.formatBadge(edgeHints);
  useAnnouncement(badgeLabel && `${strings.title}: ${badgeLabel}`);
  if (status === 'none') {
    return null;
  }
  return (
    <ListCard testID="edge-hints">
      <ListRow
        title={strings.title}
        isTitleBold
        detail={strings.formatSummary(edgeHints)}
        badge={
          status === 'checking' ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Badge label={badgeLabel} {...BADGES_BY_STATUS[status]} />
          )
        }
      />
      {groupHints(hints).map(([key, group]) => (
        <HintRow
          key={key}
          hints={group}
          isBleedMissing={isBleedMissing}
          onSelect={onSelect}
        />
      ))}
      {status === 'found' && uncertainEdges.length > 0 && (
        <ListRow
          title={strings.uncertainTitle}
          detail={strings.formatUncertainDetail(uncertainEdges)}
          leading={<Icon name="help-circle-outline" color="textSecondary" />}
        />
      )}
    </ListCard>
  );
}
