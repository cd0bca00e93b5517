import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry, ModerationActionType } from '@/api/generated';
import { Card, Icon, type IconName, IconTile, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDateTime } from '@/utils/dateFormat';

import { formatAccountName } from './formatAccountName';
import { openModeratedOrganization } from './openModeratedOrganization';
import { openReview } from './openReview';
import { quoteText } from './quoteText';

const ACTION_STYLES: Record<ModerationActionType, { icon: IconName; tone: Tone }> = {
  approve_opportunity: { icon: 'check', tone: 'success' },
  reject_opportunity: { icon: 'close', tone: 'danger' },
  archive_opportunity: { icon: 'archive', tone: 'warning' },
  dismiss_reports: { icon: 'outlined-flag', tone: 'neutral' },
  approve_organization: { icon: 'domain-add', tone: 'success' },
  decline_organization: { icon: 'domain-disabled', tone: 'danger' },
  verify_organization: { icon: 'verified', tone: 'info' },
  unverify_organization: { icon: 'remove-moderator', tone: 'warning' },
  edit_organization: { icon: 'edit', tone: 'neutral' },
  hide_organization: { icon: 'visibility-off', tone: 'warning' },
  unhide_organization: { icon: 'visibility', tone: 'success' },
  add_member: { icon: 'person-add', tone: 'info' },
  remove_member: { icon: 'person-remove', tone: 'warning' },
  suspend_user: { icon: 'block', tone: 'danger' },
  reinstate_user: { icon: 'how-to-reg', tone: 'success' },
  send_announcement: { icon: 'campaign', tone: 'info' },
};

const OPPORTUNITY_ACTION_TYPES: ModerationActionType[] = [
  'approve_opportunity',
  'reject_opportunity',
  'archive_opportunity',
  'dismiss_reports',
];

/** Opens the opportunity or organization, so that a mistaken decision can be followed up. */
export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation(['moderation', 'opportunity']);
  const language = useLanguage();
  const { type, targetId, targetName, affectedUser } = entry;
  const openTarget = OPPORTUNITY_ACTION_TYPES.includes(type)
    ? openReview
    : openModeratedOrganization;
  const title = t(`history.types.${type}`);
  const accountName = affectedUser && formatAccountName(affectedUser, t);
  // The reason for archiving is a code, not a moderator's text.
  const reason =
    type === 'archive_opportunity'
      ? t(entry.reason === 'fake' ? 'archive.fake.label' : 'archive.expired.label')
      : entry.reason;
  const byline = t('history.byline', {
    name: formatAccountName(entry.moderator, t),
    time: formatDateTime(entry.createdAt, language),
  });

  return (
    <Card
      accessibilityLabel={[title, targetName, accountName, reason, byline]
        .filter(Boolean)
        .join(t('opportunity:listSeparator'))}
      onPress={targetId ? () => openTarget(targetId) : undefined}
    >
      <View accessible={!targetId} style={styles.entry}>
        <IconTile {...ACTION_STYLES[type]} />
        <View style={styles.labels}>
          <View style={styles.title}>
            <Text variant="bodyStrong">{title}</Text>
            {targetId && <Icon name="chevron-right" size={20} color="textSecondary" />}
          </View>
          {targetName && <Text>{targetName}</Text>}
          {accountName && <Text variant="secondary">{accountName}</Text>}
          {reason && (
            <Text variant="secondary" color="textSecondary">
              {quoteText(reason)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {byline}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labels: { flex: 1, gap: 2 },
});
