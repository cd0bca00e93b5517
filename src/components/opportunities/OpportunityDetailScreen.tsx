import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpportunityDetail } from '@/api/generated';
import { EligibilityCard } from '@/components/eligibility/EligibilityCard';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ArchiveButton } from '@/components/moderation/ArchiveButton';
import { ReportButton } from '@/components/reports/ReportButton';
import { AppliedToggle } from '@/components/saved/AppliedToggle';
import { SaveButton } from '@/components/saved/SaveButton';
import { Notice, ScrollScreen, StackHeader } from '@/components/ui';
import { useAppliedPrompt } from '@/hooks/saved/useAppliedPrompt';

import { ApplyButton } from './ApplyButton';
import { OpportunityDetailBody } from './OpportunityDetailBody';
import { OpportunityFootnote } from './OpportunityFootnote';
import { ShareButton } from './ShareButton';

export function OpportunityDetailScreen({
  opportunity,
}: {
  opportunity: OpportunityDetail;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const scheduleAppliedPrompt = useAppliedPrompt();
  const { availability, organization } = opportunity;

  return (
    <ScrollScreen
      header={
        <StackHeader
          actions={
            <>
              <ShareButton opportunity={opportunity} />
              <ReportButton opportunityId={opportunity.id} />
              <ArchiveButton opportunity={opportunity} />
            </>
          }
        />
      }
      footer={
        <View style={styles.footer}>
          <SaveButton opportunity={opportunity} variant="outlined" />
          <View style={styles.apply}>
            <ApplyButton opportunity={opportunity} />
          </View>
        </View>
      }
    >
      <OfflineBanner />
      {(availability === 'closed' || availability === 'updating') && (
        <Notice
          tone={availability === 'closed' ? 'warning' : 'info'}
          icon={availability === 'closed' ? 'lock' : 'edit'}
          title={t(`notices.${availability}.title`)}
          message={t(`notices.${availability}.message`)}
        />
      )}
      <OpportunityDetailBody
        opportunity={opportunity}
        onApplicationOpened={() => scheduleAppliedPrompt(opportunity)}
        onOrganizationPress={
          organization ? () => router.navigate(`/organizations/${organization.id}`) : undefined
        }
      >
        <EligibilityCard opportunity={opportunity} />
      </OpportunityDetailBody>
      <AppliedToggle opportunity={opportunity} />
      <OpportunityFootnote approvedAt={opportunity.approvedAt} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  apply: { flex: 1 },
});
