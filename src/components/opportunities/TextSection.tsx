import type { ReactElement } from 'react';

import { SectionCard, Text } from '@/components/ui';

/** Renders nothing when `text` is empty. */
export function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <SectionCard title={title}>
      <Text color="textSecondary" selectable>
        {text}
      </Text>
    </SectionCard>
  );
}
