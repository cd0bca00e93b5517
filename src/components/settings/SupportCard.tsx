import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAbout } from '@/hooks/settings/useAbout';
import { extractContactLinks } from '@/utils/contactLinks';
import { isolateLeftToRight } from '@/utils/textDirection';
import { showToast } from '@/utils/toast';

/** Renders nothing when the operator has configured no contact. */
export function SupportCard(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const { clipboard, linkOpener } = useServices();
  const { data: about, isFetching, refetch } = useAbout();
  const contact = about?.supportContact;

  function copyContact(text: string): void {
    clipboard.setText(text);
    showToast({ tone: 'success', message: t('about.supportCopied') });
  }

  function openContact(text: string): void {
    const [link] = extractContactLinks(text);
    if (link === undefined) {
      copyContact(text);
    } else {
      linkOpener.openUrl(link.url).catch(() => copyContact(text));
    }
  }

  if (contact === null) return null;
  return (
    <Card padding="rows">
      {contact === undefined ? (
        <ListRow
          icon="support-agent"
          title={t('about.support')}
          subtitle={isFetching ? t('common:loading') : t('about.supportUnavailable')}
          trailing={isFetching ? null : <Icon name="refresh" size={22} color="textSecondary" />}
          onPress={() => void refetch()}
        />
      ) : (
        <ListRow
          icon="support-agent"
          title={t('about.support')}
          subtitle={isolateLeftToRight(contact)}
          onPress={() => openContact(contact)}
        />
      )}
    </Card>
  );
}
