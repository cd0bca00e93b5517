import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatOrganizationLabel } from '@/components/opportunities/formatOrganizationLabel';
import { Badge, Card, Text } from '@/components/ui';
import type { KnownOrganization } from '@/offline/knownOrganizations';

import { OrganizationHeading } from './OrganizationHeading';
import { useOrganizationCaption } from './useOrganizationCaption';

export function OrganizationCard({
  organization,
}: {
  organization: KnownOrganization;
}): ReactElement {
  const { t } = useTranslation('organizations');
  const { t: translateOpportunity } = useTranslation('opportunity');
  const { id, description, openOpportunityCount: count = 0 } = organization;
  const phrases = [
    formatOrganizationLabel(organization, translateOpportunity),
    ...useOrganizationCaption(organization),
    t('openOpportunityCount', { count }),
  ];

  return (
    <Card
      accessibilityLabel={phrases.join(translateOpportunity('listSeparator'))}
      accessibilityHint={description}
      onPress={() => router.navigate(`/organizations/${id}`)}
      style={styles.card}
    >
      <OrganizationHeading
        organization={organization}
        badge={count > 0 && <Badge tone="info" label={t('openCount', { count })} />}
      />
      {description ? (
        <Text variant="secondary" color="textSecondary" align="content" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
