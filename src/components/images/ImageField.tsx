import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, FieldFrame, Notice, type FieldProps } from '@/components/ui';
import type { ImageOutput } from '@/constants/images';
import { brandColors, radius } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { ImageValue } from '@/hooks/images/imageValue';
import { useImageSelection } from '@/hooks/images/useImageSelection';
import { useImageUri } from '@/hooks/images/useImageUri';
import { createStyles } from '@/hooks/theme/createStyles';

import { AddImageButton } from './AddImageButton';

const PREVIEW_MAX_HEIGHT = 200;

interface ImageFieldProps extends FieldProps {
  output: ImageOutput;
  value: ImageValue | null;
  onChange: (value: ImageValue | null) => void;
}

/** Picks and crops an image, offline too. Its form uploads it with `useImageUpload`. */
export function ImageField({
  output,
  value,
  onChange,
  error,
  ...fieldProps
}: ImageFieldProps): ReactElement {
  const { t } = useTranslation(['images', 'common']);
  const styles = useStyles();
  const { linkOpener } = useServices();
  const { problem, selectImage } = useImageSelection(output, onChange);
  const uri = useImageUri(value);
  const { aspectRatio } = output;

  return (
    <FieldFrame {...fieldProps} error={problem === 'unreadable' ? t('unreadable') : error}>
      {uri === null ? (
        <AddImageButton onPress={selectImage} />
      ) : (
        <>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={t('preview')}
            style={[styles.preview, { aspectRatio, maxWidth: PREVIEW_MAX_HEIGHT * aspectRatio }]}
          />
          <ButtonRow>
            <Button size="small" variant="tonal" label={t('change')} onPress={selectImage} />
            <Button
              size="small"
              variant="secondary"
              label={t('remove')}
              onPress={() => onChange(null)}
            />
          </ButtonRow>
        </>
      )}
      {problem === 'denied' && (
        <Notice
          role="alert"
          tone="warning"
          message={t('permissionDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => void linkOpener.openSystemSettings(),
          }}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    width: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    // The server flattens transparency over white.
    backgroundColor: brandColors.white,
  },
}));
