import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModeratedOrganizationSummary } from '@/api/generated';
import { layoutStyles } from '@/components/moderation/layoutStyles';
import { OrganizationAvatar } from '@/components/opportunities/OrganizationAvatar';
import { OrganizationName } from '@/components/opportunities/OrganizationName';
import { Badge, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getCityName } from '@/utils/locations';

const STATUS_TONES = { pending: 'warning', hidden: 'danger', declined: 'neutral' } as const;

export function OrganizationSummaryRow({
  organization,
}: {
  organization: ModeratedOrganizationSummary;
}): ReactElement {
  const { t } = useTranslation(['moderation', 'organizations']);
  const language = useLanguage();
  const { status } = organization;

  return (
    <View style={layoutStyles.row}>
      <OrganizationAvatar organization={organization} />
      <View style={styles.labels}>
        <OrganizationName organization={organization} variant="cardTitle" color="text" />
        <Text variant="secondary" color="textSecondary">
          {`${t(`organizations:types.${organization.type}`)} · ${getCityName(organization.city, language)}`}
        </Text>
        {status !== 'approved' && (
          <View style={layoutStyles.wrap}>
            <Badge tone={STATUS_TONES[status]} label={t(`organizations.statuses.${status}`)} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1, gap: spacing.xs } });
