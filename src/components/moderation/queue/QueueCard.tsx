import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpportunityReview, SubmitterRecord } from '@/api/generated';
import { formatAccountName } from '@/components/moderation/formatAccountName';
import { layoutStyles } from '@/components/moderation/layoutStyles';
import { openReview } from '@/components/moderation/openReview';
import { ChangeNotice } from '@/components/moderation/review/ChangeNotice';
import { FlagNotice } from '@/components/moderation/review/FlagNotice';
import { formatFlagTitle } from '@/components/moderation/review/formatFlagTitle';
import { CategoryBadge } from '@/components/opportunities/CategoryBadge';
import { DeadlineBadge } from '@/components/opportunities/DeadlineBadge';
import { OrganizationName } from '@/components/opportunities/OrganizationName';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatRelativeTime } from '@/utils/dateFormat';

const MAX_CHANGE_COUNT = 2;

function formatSubmitterLine(
  submitter: SubmitterRecord | null,
  t: TFunction<'moderation'>,
): string {
  const parts = [formatAccountName(submitter, t)];
  if (submitter) {
    const { approvedCount, rejectedCount, fakeCount, isSuspended } = submitter;
    parts.push(t('account.record', { approvedCount, rejectedCount }));
    if (fakeCount > 0) parts.push(t('account.fake', { count: fakeCount }));
    if (isSuspended) parts.push(t('account.suspended'));
  }
  return parts.join(' · ');
}

/** Opens the review. It has no decision buttons, because a decision needs the full text in view. */
export function QueueCard({ review }: { review: OpportunityReview }): ReactElement {
  const { t } = useTranslation(['moderation', 'opportunity']);
  const language = useLanguage();
  const { submitter, flags, changes } = review;
  const isEdit = review.approvedAt !== null;
  const submitterLine = formatSubmitterLine(submitter, t);
  const age = formatRelativeTime(review.updatedAt, language);
  const labelParts = [
    review.title,
    t(`opportunity:categories.${review.category}`),
    isEdit && t('queue.edited'),
    submitterLine,
    ...flags.map((flag) => formatFlagTitle(flag, t)),
    age,
  ];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(t('opportunity:listSeparator'))}
      onPress={() => openReview(review.id)}
      style={layoutStyles.stack}
    >
      <View style={layoutStyles.spread}>
        <CategoryBadge category={review.category} />
        {isEdit ? (
          <Badge icon="edit" label={t('queue.edited')} />
        ) : (
          <Text variant="secondary" color="textSecondary">
            {age}
          </Text>
        )}
      </View>
      <Text variant="cardTitle">{review.title}</Text>
      <View>
        {review.organization && <OrganizationName organization={review.organization} />}
        <Text variant="secondary" color="textSecondary">
          {submitterLine}
        </Text>
      </View>
      {flags.map((flag, index) => (
        <FlagNotice key={index} flag={flag} isCompact />
      ))}
      {changes.slice(0, MAX_CHANGE_COUNT).map((change) => (
        <ChangeNotice key={change.field} change={change} isCompact />
      ))}
      {changes.length > MAX_CHANGE_COUNT && (
        <Text variant="secondary" color="textSecondary">
          {t('queue.moreChanges', { count: changes.length - MAX_CHANGE_COUNT })}
        </Text>
      )}
      <View style={layoutStyles.spread}>
        <DeadlineBadge deadline={review.deadline} />
        <View style={styles.action}>
          <Text variant="label" color="accent">
            {t('queue.review')}
          </Text>
          <Icon name="chevron-right" size={20} color="accent" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexDirection: 'row', alignItems: 'center' } });
