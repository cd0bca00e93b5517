import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard, Text } from '@/components/ui';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { extractContactLinks, hasContactNotes } from '@/utils/contactLinks';

import { ContactLinkRow } from './ContactLinkRow';
import { getApplicationLink } from './getApplicationLink';
import type { OpportunityContent } from './OpportunityContent';

interface ApplicationSectionProps {
  opportunity: OpportunityContent;
  /** Called when a row has opened the same link as the Apply button. */
  onApplicationOpened?: () => void;
}

export function ApplicationSection({
  opportunity,
  onApplicationOpened,
}: ApplicationSectionProps): ReactElement {
  const { howToApply, applyUrl, contact } = opportunity;
  const { t } = useTranslation('opportunity');
  const openLink = useOpenLink();
  const contactLinks = extractContactLinks(contact ?? '');

  async function handleOpen(url: string): Promise<void> {
    const hasOpened = await openLink(url);
    if (hasOpened && url === getApplicationLink(opportunity)?.url) onApplicationOpened?.();
  }

  return (
    <>
      {howToApply || applyUrl ? (
        <SectionCard title={t('fields.howToApply')}>
          {howToApply ? (
            <Text color="textSecondary" selectable>
              {howToApply}
            </Text>
          ) : null}
          {applyUrl ? (
            <ContactLinkRow
              link={{ type: 'web', label: applyUrl, url: applyUrl }}
              caption={t('fields.applyUrl')}
              onOpen={handleOpen}
            />
          ) : null}
        </SectionCard>
      ) : null}
      {contact ? (
        <SectionCard title={t('fields.contact')}>
          {hasContactNotes(contact, contactLinks) && (
            <Text color="textSecondary" selectable>
              {contact}
            </Text>
          )}
          {contactLinks.map((link) => (
            <ContactLinkRow key={link.url} link={link} onOpen={handleOpen} />
          ))}
        </SectionCard>
      ) : null}
    </>
  );
}
