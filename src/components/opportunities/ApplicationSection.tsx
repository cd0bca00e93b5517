import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard, Text } from '@/components/ui';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { extractContactLinks, hasContactNotes } from '@/utils/contactLinks';

import { ContactLinkRow } from './ContactLinkRow';
import type { OpportunityContent } from './OpportunityContent';

export function ApplicationSection({
  opportunity: { howToApply, applyUrl, contact },
}: {
  opportunity: OpportunityContent;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const openLink = useOpenLink();
  const contactLinks = extractContactLinks(contact ?? '');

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
              onOpen={openLink}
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
            <ContactLinkRow key={link.url} link={link} onOpen={openLink} />
          ))}
        </SectionCard>
      ) : null}
    </>
  );
}
