import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { DisplayStatus } from '@/hooks/submissions/useDisplayStatus';

const APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'hourglass-top' },
  live: { tone: 'success', icon: 'check-circle' },
  rejected: { tone: 'danger', icon: 'cancel' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  archived: { tone: 'neutral', icon: 'event-busy' },
  removed: { tone: 'danger', icon: 'block' },
};

export function StatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation('submit');
  return <Badge label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
