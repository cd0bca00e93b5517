import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { ContactLink } from '@/utils/contactLinks';
import { showToast } from '@/utils/toast';

export const CONTACT_ICONS = { phone: 'call', email: 'mail', web: 'link' } as const;

interface ContactLinkRowProps {
  link: ContactLink;
  /** Defaults to the action that a press performs. */
  caption?: string;
  onOpen: (url: string) => void;
}

/** A press opens `link`; a long press copies it. */
export function ContactLinkRow({ link, caption, onOpen }: ContactLinkRowProps): ReactElement {
  const { t } = useTranslation('opportunity');
  const { clipboard } = useServices();
  const captionText = caption ?? t(`links.${link.type}`);

  async function copyLink(): Promise<void> {
    await clipboard.setText(link.label);
    showToast({ tone: 'success', message: t('links.copied') });
  }

  return (
    <Touchable
      role="link"
      accessibilityLabel={[captionText, link.label].join(t('listSeparator'))}
      onPress={() => onOpen(link.url)}
      onLongPress={() => void copyLink()}
      style={styles.row}
    >
      <IconTile icon={CONTACT_ICONS[link.type]} />
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {captionText}
        </Text>
        <Text variant="label" color="accent" isLeftToRight>
          {link.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
