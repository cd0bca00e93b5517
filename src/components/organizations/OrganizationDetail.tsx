import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { OpportunityListCard } from '@/components/opportunities/OpportunityListCard';
import { OpportunityListSkeleton } from '@/components/opportunities/OpportunityListSkeleton';
import { Card, ListRow, PagedList, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFeed } from '@/hooks/opportunities/useFeed';
import { useMembership } from '@/hooks/organizations/useMyOrganizations';
import type { KnownOrganization } from '@/offline/knownOrganizations';

import { MemberActions } from './MemberActions';
import { OrganizationProfile } from './OrganizationProfile';

interface OrganizationDetailProps {
  organization: KnownOrganization;
  onRefresh: () => void;
}

export function OrganizationDetail({
  organization,
  onRefresh,
}: OrganizationDetailProps): ReactElement {
  const { t } = useTranslation('organizations');
  const feed = useFeed({ organizationId: organization.id });
  const membership = useMembership(organization.id);

  function refreshAll(): void {
    onRefresh();
    void feed.refresh();
  }

  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <OrganizationProfile organization={organization} />
      {membership && <MemberActions organization={membership} />}
      <SectionHeader title={t('detail.opportunities')} />
    </View>
  );
  const emptyContent =
    feed.status === 'ready' ? (
      <Card padding="rows">
        <ListRow
          icon="event-busy"
          tone="neutral"
          title={t('detail.empty.title')}
          subtitle={t('detail.empty.message')}
        />
      </Card>
    ) : (
      <QueryFallback
        status={feed.status}
        error={feed.error}
        onRetry={feed.retry}
        skeleton={<OpportunityListSkeleton count={2} />}
      />
    );

  return (
    <PagedList
      data={feed.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OpportunityListCard opportunity={item} />}
      paging={{ ...feed, refresh: refreshAll }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
