import type { ReportReason } from '@/api/generated';
import type { IconName } from '@/components/ui';

export const REPORT_REASON_ICONS: Record<ReportReason, IconName> = {
  fake: 'gpp-bad',
  expired: 'event-busy',
  wrong_info: 'error-outline',
  other: 'more-horiz',
};
