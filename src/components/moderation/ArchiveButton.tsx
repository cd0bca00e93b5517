import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityDetail } from '@/api/generated';
import { Button, IconButton } from '@/components/ui';
import { useIsModerator } from '@/hooks/moderation/useIsModerator';

import { ArchiveSheet } from './ArchiveSheet';
import { openReview } from './openReview';

interface ArchiveButtonProps {
  opportunity: Pick<OpportunityDetail, 'id' | 'availability'>;
}

export function ArchiveButton({ opportunity }: ArchiveButtonProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  const isModerator = useIsModerator();
  const [isOpen, setIsOpen] = useState(false);

  if (!isModerator || opportunity.availability === 'removed') return null;

  function handleReviewPress(): void {
    setIsOpen(false);
    openReview(opportunity.id);
  }

  return (
    <>
      <IconButton icon="archive" label={t('archive.action')} onPress={() => setIsOpen(true)} />
      <ArchiveSheet opportunityId={opportunity.id} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Button
          variant="text"
          icon="person-search"
          label={t('archive.openReview')}
          onPress={handleReviewPress}
        />
      </ArchiveSheet>
    </>
  );
}
