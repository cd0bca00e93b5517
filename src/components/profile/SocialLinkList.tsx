import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SocialLink } from '@/api/generated';
import { Icon, ListRow } from '@/components/ui';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { isolateLeftToRight } from '@/utils/textDirection';

import { findPlatformName, shortenUrl } from './socialLinks';

export function SocialLinkList({ links }: { links: SocialLink[] }): ReactElement {
  const { t } = useTranslation('profile');
  const openLink = useOpenLink();

  return (
    <>
      {links.map(({ url }, index) => (
        <ListRow
          key={index}
          role="link"
          icon="link"
          title={findPlatformName(url) ?? t('links.website')}
          subtitle={isolateLeftToRight(shortenUrl(url))}
          trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
          onPress={() => void openLink(url)}
          style={styles.row}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
