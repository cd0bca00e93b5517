import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, TextField } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { parsePublicCode, parseShareLink, PUBLIC_CODE_LENGTH } from '@/utils/publicCodes';

import { fieldStyles } from '../form/fieldStyles';

/** Accepts a typed code or a pasted share link. */
export function CodeEntry({ onSubmit }: { onSubmit: (publicCode: string) => void }): ReactElement {
  const { t } = useTranslation('profile');
  const { apiUrl } = useServices();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitCode(): void {
    const publicCode = parsePublicCode(text) ?? parseShareLink(text, apiUrl);
    setIsInvalid(publicCode === null);
    if (publicCode !== null) onSubmit(publicCode);
  }

  return (
    <Card style={fieldStyles.card}>
      <TextField
        label={t('scan.codeLabel')}
        placeholder="7KQ4 M2XD"
        error={isInvalid ? t('scan.invalidCode', { length: PUBLIC_CODE_LENGTH }) : undefined}
        value={text}
        isLeftToRight
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={(nextText) => {
          setText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitCode}
      />
      <Button label={t('scan.open')} onPress={submitCode} />
    </Card>
  );
}
