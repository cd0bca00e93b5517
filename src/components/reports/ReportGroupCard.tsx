import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dismissReports, type ReportGroup, type ReportReason } from '@/api/generated';
import { ArchiveSheet } from '@/components/moderation/ArchiveSheet';
import { layoutStyles } from '@/components/moderation/layoutStyles';
import { openReview } from '@/components/moderation/openReview';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { CategoryBadge } from '@/components/opportunities/CategoryBadge';
import { Badge, Button, ButtonRow, Card, type IconName, ListRow, Notice } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';
import { formatRelativeTime } from '@/utils/dateFormat';

const REPORT_REASON_ICONS: Record<ReportReason, IconName> = {
  fake: 'gpp-bad',
  expired: 'event-busy',
  wrong_info: 'error-outline',
  other: 'more-horiz',
};

export function ReportGroupCard({ group }: { group: ReportGroup }): ReactElement {
  const { t } = useTranslation(['reports', 'moderation']);
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'dismiss' | 'archive' | null>(null);
  const { id, status, lastReportedAt } = group;

  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.spread}>
        <CategoryBadge category={group.category} />
        {status !== 'live' && (
          <Badge label={status === 'pending' ? t('edited') : t(`moderation:statuses.${status}`)} />
        )}
      </View>
      <ListRow
        title={group.title}
        subtitle={`${t('count', { count: group.reportCount })} · ${formatRelativeTime(lastReportedAt, language)}`}
        accessibilityHint={t('open')}
        onPress={() => openReview(id)}
        style={styles.title}
      />
      <View style={layoutStyles.wrap}>
        {group.reasons.map(({ reason, reportCount }) => (
          <Badge
            key={reason}
            tone={reason === 'fake' ? 'danger' : 'warning'}
            icon={REPORT_REASON_ICONS[reason]}
            label={`${t(`reasons.${reason}`)} · ${reportCount}`}
          />
        ))}
      </View>
      {group.notes.map((note, index) => (
        <Notice key={index} tone="neutral" icon="format-quote" message={note} />
      ))}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('dismiss.action')}
          onPress={() => setOpenSheet('dismiss')}
        />
        <Button
          variant="dangerSecondary"
          label={t('moderation:archive.action')}
          onPress={() => setOpenSheet('archive')}
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={openSheet === 'dismiss'}
        onClose={() => setOpenSheet(null)}
        title={t('dismiss.title')}
        message={t('dismiss.message')}
        confirmLabel={t('dismiss.confirm')}
        send={(reason) =>
          applyModerationChange(dismissReports({ path: { id }, body: { lastReportedAt, reason } }))
        }
      />
      <ArchiveSheet
        opportunityId={id}
        isArchived={status === 'archived'}
        isOpen={openSheet === 'archive'}
        onClose={() => setOpenSheet(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { paddingVertical: 0 } });
