import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry, ModerationActionType } from '@/api/generated';
import { Card, type IconName, IconTile, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDateTime } from '@/utils/dateFormat';

import { formatAccountName } from './formatAccountName';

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

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const { type, targetName, affectedUser } = entry;
  // The reason for archiving is a code, not a moderator's text.
  const reason =
    type === 'archive_opportunity'
      ? t(entry.reason === 'fake' ? 'archive.fake.label' : 'archive.expired.label')
      : entry.reason;

  return (
    <Card>
      <View accessible style={styles.entry}>
        <IconTile {...ACTION_STYLES[type]} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{t(`history.types.${type}`)}</Text>
          {targetName && <Text>{targetName}</Text>}
          {affectedUser && <Text variant="secondary">{formatAccountName(affectedUser, t)}</Text>}
          {reason && (
            <Text variant="secondary" color="textSecondary">
              {`“${reason}”`}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('history.byline', {
              name: formatAccountName(entry.moderator, t),
              time: formatDateTime(entry.createdAt, language),
            })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
