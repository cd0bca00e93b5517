import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getHostName } from '@/utils/links';
import { isolateText } from '@/utils/textDirection';

// The bar is pinned, so these limits leave room for the post under it.
const MAX_HOST_LENGTH = 64;
const MAX_FONT_SCALE = 1.3;

/** Keeps the end of `host`, which names its owner. */
function truncateHost(host: string): string {
  return host.length > MAX_HOST_LENGTH ? `…${host.slice(-MAX_HOST_LENGTH)}` : host;
}

/** Stays in view at every scroll position, so that no decision is made without seeing the host. */
export function LinkHostBar({ applyUrl }: { applyUrl: string | null }): ReactElement {
  const { t } = useTranslation('moderation');
  const host = applyUrl && getHostName(applyUrl);

  return (
    <Notice icon={host ? 'public' : 'link-off'} style={styles.bar}>
      <Text variant="secondary" weight="bold" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {host
          ? t('review.linkHost', { host: isolateText(truncateHost(host)) })
          : t('review.noLink')}
      </Text>
    </Notice>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
