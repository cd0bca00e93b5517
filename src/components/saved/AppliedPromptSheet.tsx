import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { OpportunitySummary } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { takePendingPrompt } from '@/hooks/saved/appliedPromptStorage';
import { changeSavedItem } from '@/hooks/saved/savedActions';
import { useUserId } from '@/stores/session';

interface Prompt {
  userId: string;
  opportunity: OpportunitySummary;
}

/** Asks "Did you apply?" at launch or on return to the app after an Apply link. Mount once. */
export function AppliedPromptSheet(): ReactElement | null {
  const { t } = useTranslation('saved');
  const { haptics } = useServices();
  const userId = useUserId();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (userId === null) return undefined;
    const showPendingPrompt = async (): Promise<void> => {
      const opportunity = await takePendingPrompt(userId);
      if (opportunity === null) return;
      setPrompt({ userId, opportunity });
      setIsOpen(true);
    };
    void showPendingPrompt();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void showPendingPrompt();
    });
    return () => subscription.remove();
  }, [userId]);

  if (prompt === null || prompt.userId !== userId) return null;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onConfirm={() => {
        setIsOpen(false);
        if (changeSavedItem('markApplied', prompt.opportunity)) haptics.playSuccess();
      }}
      title={t('prompt.title')}
      message={t('prompt.message', { title: prompt.opportunity.title })}
      confirmLabel={t('prompt.confirm')}
      cancelLabel={t('prompt.cancel')}
    />
  );
}
