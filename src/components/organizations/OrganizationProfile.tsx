import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrganizationAvatar } from '@/components/opportunities/OrganizationAvatar';
import { Badge, Card, DiamondPattern, Divider, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import type { KnownOrganization } from '@/offline/knownOrganizations';

import { useOrganizationCaption } from './useOrganizationCaption';

const LOGO_SIZE = 76;

export function OrganizationProfile({
  organization,
}: {
  organization: KnownOrganization;
}): ReactElement {
  const { t } = useTranslation(['organizations', 'opportunity']);
  const styles = useStyles();
  const [typeName, cityName] = useOrganizationCaption(organization);
  const { name, verified, description } = organization;

  return (
    <Card padding="none">
      <View aria-hidden style={styles.cover}>
        <DiamondPattern />
      </View>
      <View style={styles.body}>
        <View style={styles.logo}>
          <OrganizationAvatar organization={organization} size={LOGO_SIZE} />
        </View>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <View style={styles.badges}>
          {verified && <Badge tone="info" icon="verified" label={t('opportunity:verified')} />}
          {typeName ? <Badge icon="apartment" label={typeName} /> : null}
          {cityName ? <Badge icon="place" label={cityName} /> : null}
        </View>
        {description ? (
          <Text color="textSecondary" selectable>
            {description}
          </Text>
        ) : null}
        <Divider />
        <Text variant="caption" color="textSecondary">
          {t(verified ? 'detail.verifiedNote' : 'detail.unverifiedNote')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { height: 84, overflow: 'hidden', backgroundColor: colors.primary },
  body: { gap: 10, padding: 14, paddingTop: 0 },
  logo: {
    alignSelf: 'flex-start',
    marginTop: -LOGO_SIZE / 2,
    marginStart: -spacing.xs,
    padding: spacing.xs,
    borderRadius: spacing.xxl,
    backgroundColor: colors.surface,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
