import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModeratedOrganization } from '@/api/generated';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { formatAccountName } from '@/components/moderation/formatAccountName';
import { layoutStyles } from '@/components/moderation/layoutStyles';
import { Card, Notice, SectionCard, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDate } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

import { AddMemberButton } from './AddMemberButton';
import { MemberRow } from './MemberRow';
import { OrganizationControls } from './OrganizationControls';
import { OrganizationSummaryRow } from './OrganizationSummaryRow';

export function ModeratedOrganizationBody({
  organization,
}: {
  organization: ModeratedOrganization;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const { id, status, requester, members, declineReason } = organization;

  return (
    <>
      <OfflineBanner />
      <Card style={layoutStyles.stack}>
        <OrganizationSummaryRow organization={organization} />
        <Text selectable>{organization.description}</Text>
        {requester && (
          <Text variant="secondary" color="textSecondary">
            {t('organizations.requestedBy', {
              name: formatAccountName(requester, t),
              date: formatDate(getToday(organization.createdAt), language),
            })}
          </Text>
        )}
      </Card>
      {status === 'pending' && <Notice message={t('organizations.approvalHint')} />}
      {declineReason && <Notice tone="neutral" title={t('reason.label')} message={declineReason} />}
      {status !== 'declined' && <OrganizationControls organization={organization} />}
      {(status === 'approved' || status === 'hidden') && (
        <SectionCard
          title={t('organizations.members.title')}
          description={t('organizations.members.description')}
        >
          <View>
            {members.map((member) => (
              <MemberRow key={member.id} organizationId={id} member={member} />
            ))}
            {members.length === 0 && (
              <Text color="textSecondary">{t('organizations.members.empty')}</Text>
            )}
          </View>
          <AddMemberButton organizationId={id} />
        </SectionCard>
      )}
    </>
  );
}
