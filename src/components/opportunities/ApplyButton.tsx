import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityDetail } from '@/api/generated';
import { Button, Notice } from '@/components/ui';
import { useLayoutDirection } from '@/hooks/language/useLanguage';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { useAppliedPrompt } from '@/hooks/saved/useAppliedPrompt';
import { getHostName } from '@/utils/links';
import { isolateLeftToRight } from '@/utils/textDirection';

import { CONTACT_ICONS } from './ContactLinkRow';
import { getApplicationLink } from './getApplicationLink';

export function ApplyButton({ opportunity }: { opportunity: OpportunityDetail }): ReactElement {
  const { t } = useTranslation('opportunity');
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const openLink = useOpenLink();
  const scheduleAppliedPrompt = useAppliedPrompt();
  const link = getApplicationLink(opportunity);

  if (opportunity.availability === 'closed') {
    return <Notice tone="neutral" icon="lock" title={t('apply.closed')} />;
  }
  if (!link) {
    return <Notice title={t('apply.noLink')} />;
  }

  async function openApplication(url: string): Promise<void> {
    if (await openLink(url)) scheduleAppliedPrompt(opportunity);
  }

  const isWebLink = link.type === 'web';
  const destination = (isWebLink && getHostName(link.url)) || link.label;
  return (
    <Button
      label={t(`apply.${link.type}`, {
        destination: isRightToLeft ? isolateLeftToRight(destination) : destination,
      })}
      icon={isWebLink ? undefined : CONTACT_ICONS[link.type]}
      trailingIcon={isWebLink ? 'open-in-new' : undefined}
      onPress={() => void openApplication(link.url)}
    />
  );
}
