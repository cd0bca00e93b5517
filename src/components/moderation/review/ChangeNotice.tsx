import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContentChange } from '@/api/generated';
import { Notice, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';

import { formatChangeLabel, formatChangeValue } from './formatChange';

const COMPACT_LINE_COUNT = 2;

interface ChangeNoticeProps {
  change: ContentChange;
  isCompact?: boolean;
}

export function ChangeNotice({ change, isCompact = false }: ChangeNoticeProps): ReactElement {
  const { t } = useTranslation(['moderation', 'opportunity']);
  const language = useLanguage();
  const { field } = change;
  const previous = formatChangeValue(field, change.previous, t, language);
  const current = formatChangeValue(field, change.current, t, language);
  // A new link or contact is how an approved post would be turned into a scam.
  const isDestination = field === 'applyUrl' || field === 'contact';
  const numberOfLines = isCompact ? COMPACT_LINE_COUNT : undefined;

  return (
    <Notice
      tone={isDestination ? 'warning' : 'neutral'}
      icon={isDestination ? 'link' : 'edit-note'}
      title={formatChangeLabel(field, t)}
      message={previous || current ? undefined : t('changes.withoutText')}
    >
      {previous !== '' && (
        <Text
          variant="secondary"
          color="textSecondary"
          accessibilityLabel={t('changes.previous', { text: previous })}
          numberOfLines={numberOfLines}
          style={styles.previous}
        >
          {previous}
        </Text>
      )}
      {current !== '' && (
        <Text
          variant="secondary"
          weight="semibold"
          accessibilityLabel={t('changes.current', { text: current })}
          numberOfLines={numberOfLines}
        >
          {current}
        </Text>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ previous: { textDecorationLine: 'line-through' } });
