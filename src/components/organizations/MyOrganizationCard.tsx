import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MyOrganization, OrganizationStatus } from '@/api/generated';
import { Badge, Button, Card, Notice, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';

import { LeaveOrganizationRow } from './LeaveOrganizationRow';
import { OrganizationHeading } from './OrganizationHeading';

const STATUS_BADGES: Record<OrganizationStatus, { icon: IconName; tone: Tone }> = {
  approved: { icon: 'check-circle', tone: 'success' },
  pending: { icon: 'hourglass-top', tone: 'warning' },
  declined: { icon: 'cancel', tone: 'danger' },
  hidden: { icon: 'visibility-off', tone: 'neutral' },
};

export function MyOrganizationCard({
  organization,
}: {
  organization: MyOrganization;
}): ReactElement {
  const { t } = useTranslation(['organizations', 'opportunity']);
  const { id, name, status, declineReason } = organization;
  const statusLabel = t(`statuses.${status}`);
  const summary = (
    <>
      <OrganizationHeading
        organization={organization}
        badge={<Badge label={statusLabel} {...STATUS_BADGES[status]} />}
      />
      <Text variant="secondary" color="textSecondary">
        {t(`statusNotes.${status}`)}
      </Text>
    </>
  );

  if (status === 'approved') {
    return (
      <Card
        accessibilityLabel={[name, statusLabel].join(t('opportunity:listSeparator'))}
        onPress={() => router.navigate(`/organizations/${id}`)}
        style={styles.card}
      >
        {summary}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {summary}
      {status === 'declined' && declineReason ? (
        <Notice tone="danger" title={t('mine.reason')} message={declineReason} />
      ) : null}
      {status === 'declined' && (
        <Button
          variant="tonal"
          size="small"
          icon="edit"
          label={t('mine.requestAgain')}
          onPress={() => router.navigate(`/organizations/request?copyId=${id}`)}
        />
      )}
      {status === 'hidden' && <LeaveOrganizationRow organization={organization} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
