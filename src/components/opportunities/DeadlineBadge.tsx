import type { ReactElement } from 'react';

import type { Availability } from '@/api/generated';
import { Badge } from '@/components/ui';

import { useDeadlineStatus } from './useDeadlineStatus';

interface DeadlineBadgeProps {
  deadline: string;
  availability?: Availability;
}

export function DeadlineBadge({ deadline, availability }: DeadlineBadgeProps): ReactElement {
  const { label, icon, tone } = useDeadlineStatus(deadline, availability);
  return <Badge label={label} icon={icon} tone={tone} />;
}
