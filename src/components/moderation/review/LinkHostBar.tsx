import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getHostName } from '@/utils/links';
import { isolateText } from '@/utils/textDirection';

/** Stays in view at every scroll position, so that no decision is made without seeing the host. */
export function LinkHostBar({ applyUrl }: { applyUrl: string | null }): ReactElement {
  const { t } = useTranslation('moderation');
  const host = applyUrl && getHostName(applyUrl);

  return (
    <Notice
      icon={host ? 'public' : 'link-off'}
      title={host ? t('review.linkHost', { host: isolateText(host) }) : t('review.noLink')}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
