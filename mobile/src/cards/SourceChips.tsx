import { Inline } from '@/components/Box';
import { Chip } from '@/components/Chip';
import { RECORD_ICONS } from '@/constants/icons';
import { openRecord } from '@/lib/navigation';
import type { RecordLink } from '@deskfolk/contract';
import { useState } from 'react';

const COLLAPSED_COUNT = 2;

export function SourceChips({ sources }: { sources: RecordLink[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSources = isExpanded ? sources : sources.slice(0, COLLAPSED_COUNT);
  if (sources.length === 0) return null;
  return (
    <Inline flexWrap="wrap" rowGap={0}>
      {shownSources.map(({ type, id, title }) => (
        <Chip
          key={id}
          icon={RECORD_ICONS[type]}
          label={title}
          onPress={() => openRecord(type, id)}
        />
      ))}
      {shownSources.length < sources.length && (
        <Chip
          label={`+${sources.length - shownSources.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Inline>
  );
}
