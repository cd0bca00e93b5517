import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flag, FlagCode } from '@/api/generated';
import { openReview } from '@/components/moderation/openReview';
import { quoteText } from '@/components/moderation/quoteText';
import { type IconName, Notice, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useTheme } from '@/hooks/theme/useTheme';
import { formatDate } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

import { formatFlagTitle } from './formatFlagTitle';

const COMPACT_LINE_COUNT = 2;

const FLAG_STYLES: Record<FlagCode, { icon: IconName; tone: Tone }> = {
  personal_payment: { icon: 'warning', tone: 'danger' },
  identity_request: { icon: 'fingerprint', tone: 'danger' },
  messaging_only_contact: { icon: 'chat', tone: 'warning' },
  shortened_link: { icon: 'link', tone: 'warning' },
  unofficial_government_link: { icon: 'account-balance', tone: 'warning' },
  duplicate_opportunity: { icon: 'content-copy', tone: 'warning' },
};

interface FlagNoticeProps {
  flag: Flag;
  /** Shortens the text and omits the link, for use inside a pressable card. */
  isCompact?: boolean;
}

export function FlagNotice({ flag, isCompact = false }: FlagNoticeProps): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const { duplicate, matchedText } = flag;
  const isCopyOfFake = duplicate?.archiveReason === 'fake';
  const { icon } = FLAG_STYLES[flag.code];
  const tone = isCopyOfFake ? 'danger' : FLAG_STYLES[flag.code].tone;
  const { foreground } = useTheme().tones[tone];
  const textProps = {
    variant: 'secondary',
    tint: foreground,
    numberOfLines: isCompact ? COMPACT_LINE_COUNT : undefined,
  } as const;

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={formatFlagTitle(flag, t)}
      action={
        duplicate && !isCompact
          ? { label: t('flags.openDuplicate'), onPress: () => openReview(duplicate.id) }
          : undefined
      }
    >
      <Text {...textProps}>{quoteText(matchedText)}</Text>
      {duplicate && (
        <>
          {duplicate.title !== matchedText && (
            <Text {...textProps} weight="semibold">
              {duplicate.title}
            </Text>
          )}
          <Text
            {...textProps}
          >{`${t(`statuses.${duplicate.status}`)} · ${formatDate(getToday(duplicate.createdAt), language)}`}</Text>
        </>
      )}
    </Notice>
  );
}
