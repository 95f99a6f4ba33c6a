import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CharacterName } from '@/components/art/Character';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { BagSegment } from '@/domain/bag';
import { useOpenForm } from '@/hooks/useOpenForm';
import type { Tone } from '@/theme/colors';

const SEGMENT_ART: Record<BagSegment, { character: CharacterName; tone: Tone }> = {
  available: { character: 'frogAsleep', tone: 'frog' },
  queued: { character: 'bag', tone: 'plain' },
  completed: { character: 'elephant', tone: 'elephant' },
  all: { character: 'bag', tone: 'plain' },
};

export function EmptyBag({
  segment,
  searchQuery,
}: {
  segment: BagSegment;
  searchQuery: string;
}): ReactElement {
  const { t } = useTranslation();
  const openForm = useOpenForm();

  if (searchQuery !== '') {
    return (
      <EmptyState
        character="bag"
        tone="plain"
        preferredSize="small"
        title={t('bag.noResults.title')}
        message={t('bag.noResults.message', { query: searchQuery })}
      >
        {segment !== 'all' && (
          <Button
            variant="outline"
            size="small"
            label={t('bag.noResults.searchAll')}
            onPress={() => router.setParams({ segment: 'all' })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      {...SEGMENT_ART[segment]}
      preferredSize="medium"
      title={t(`bag.empty.${segment}.title`)}
      message={t(`bag.empty.${segment}.message`)}
    >
      {(segment === 'available' || segment === 'all') && (
        <Button
          size="wide"
          icon="add"
          label={t('common.addTask')}
          onPress={() => openForm('/task/new')}
        />
      )}
    </EmptyState>
  );
}
