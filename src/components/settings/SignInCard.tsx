import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionCard } from '@/components/ui';
import { openSignInPrompt } from '@/stores/signInPrompt';

export function SignInCard(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <SectionCard title={t('reasons.general.title')} description={t('reasons.general.message')}>
      <Button label={t('signIn')} onPress={() => openSignInPrompt({ reason: 'general' })} />
    </SectionCard>
  );
}
