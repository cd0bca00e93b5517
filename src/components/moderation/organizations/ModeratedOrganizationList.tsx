import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { ModeratedOrganizationSummary } from '@/api/generated';
import { ModerationList } from '@/components/moderation/ModerationList';
import { openModeratedOrganization } from '@/components/moderation/openModeratedOrganization';
import { Card, SearchBox } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useModeratedOrganizations } from '@/hooks/moderation/useModerationQueries';
import { MAX_QUERY_LENGTH } from '@/hooks/opportunities/useOpportunitySearch';

import { OrganizationSummaryRow } from './OrganizationSummaryRow';

const SEARCH_DELAY_MS = 300;

export function ModeratedOrganizationList(): ReactElement {
  const { t } = useTranslation(['moderation', 'opportunity']);
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const organizations = useModeratedOrganizations(query);

  function formatLabel({ name, verified, status }: ModeratedOrganizationSummary): string {
    return [
      name,
      verified && t('opportunity:verified'),
      status !== 'approved' && t(`organizations.statuses.${status}`),
    ]
      .filter(Boolean)
      .join(t('opportunity:listSeparator'));
  }

  return (
    <>
      <SearchBox
        placeholder={t('organizations.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.search}
      />
      <ModerationList
        list={organizations}
        emptyIcon="apartment"
        emptyTitle={t('organizations.emptyTitle')}
        emptyMessage={t(query ? 'organizations.noMatch' : 'organizations.emptyMessage')}
        renderItem={(organization) => (
          <Card
            accessibilityLabel={formatLabel(organization)}
            onPress={() => openModeratedOrganization(organization.id)}
          >
            <OrganizationSummaryRow organization={organization} />
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
