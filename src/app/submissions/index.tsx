import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { SubmissionList } from '@/components/submissions/SubmissionList';
import { SUBMISSION_TABS } from '@/components/submissions/submissionTabs';
import { IconButton, Screen, ScrollScreen, StackHeader } from '@/components/ui';
import { useIsSignedIn } from '@/stores/session';

export default function SubmissionsRoute(): ReactElement {
  const { t } = useTranslation('submit');
  const { organizationId, tab } = useLocalSearchParams<{ organizationId?: string; tab?: string }>();
  const isSignedIn = useIsSignedIn();
  const title = t(organizationId ? 'organizationListTitle' : 'listTitle');

  function openForm(): void {
    router.navigate({ pathname: '/submit', params: organizationId ? { organizationId } : {} });
  }

  if (!isSignedIn) {
    return (
      <ScrollScreen header={<StackHeader title={title} />}>
        <SignedOutState reason="submit" />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          actions={<IconButton icon="add" label={t('actions.new')} onPress={openForm} />}
        />
      }
    >
      <SubmissionList
        organizationId={organizationId}
        tab={SUBMISSION_TABS.find((candidate) => candidate === tab) ?? 'all'}
        onTabChange={(nextTab) => router.setParams({ tab: nextTab })}
        onCreate={openForm}
      />
    </Screen>
  );
}
