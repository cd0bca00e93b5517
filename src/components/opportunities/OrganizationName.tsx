import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, type TextProps } from '@/components/ui';
import { typography } from '@/constants/theme';

import { formatOrganizationLabel } from './formatOrganizationLabel';

const NO_BREAK_SPACE = '\u00A0';

interface OrganizationNameProps extends Pick<TextProps, 'variant' | 'color'> {
  /** Null for a community post. */
  organization: { name: string; verified: boolean } | null;
  isMuted?: boolean;
}

/** The Verified badge is a glyph in the text, so it wraps with the last word. */
export function OrganizationName({
  organization,
  variant = 'secondary',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  isMuted = false,
}: OrganizationNameProps): ReactElement {
  const { t } = useTranslation('opportunity');
  // The glyph stands on the baseline, so a larger one would rise above the capitals.
  const badgeSize = typography[variant].fontSize - 1;

  return (
    <Text variant={variant} color={color} aria-label={formatOrganizationLabel(organization, t)}>
      {organization?.name ?? t('communityPost')}
      {organization?.verified && (
        <>
          {NO_BREAK_SPACE}
          <Icon name="verified" size={badgeSize} color={isMuted ? 'textSecondary' : 'accent'} />
        </>
      )}
    </Text>
  );
}
