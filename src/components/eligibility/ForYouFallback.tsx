import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { getProfileFieldHref } from '@/components/profile/profileSections';
import { EmptyState } from '@/components/ui';
import type { ForYouList } from '@/hooks/eligibility/useForYouOpportunities';

interface ForYouFallbackProps {
  forYou: ForYouList;
  skeleton: ReactNode;
}

/** What "For you" shows while it has no opportunities. */
export function ForYouFallback({ forYou, skeleton }: ForYouFallbackProps): ReactElement {
  const { t } = useTranslation('eligibility');
  const { status, error, retry } = forYou;

  switch (status) {
    case 'signedOut':
      return (
        <SignedOutState
          reason="id"
          icon="auto-awesome"
          title={t('forYou.signedOut.title')}
          message={t('forYou.signedOut.message')}
        />
      );
    case 'noProfile':
      return (
        <EmptyState
          icon="auto-awesome"
          title={t('forYou.noProfile.title')}
          message={t('forYou.noProfile.message')}
          action={{
            label: t('forYou.noProfile.action'),
            onPress: () => router.navigate('/onboarding'),
          }}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon="auto-awesome"
          title={t('forYou.empty.title')}
          message={t('forYou.empty.message')}
          action={{
            label: t('forYou.empty.action'),
            onPress: () => router.navigate(getProfileFieldHref('interests')),
          }}
        />
      );
    default:
      return <QueryFallback status={status} error={error} onRetry={retry} skeleton={skeleton} />;
  }
}
