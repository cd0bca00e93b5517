import { Image } from 'expo-image';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { Button, ButtonRow, FieldFrame, Notice, type FieldProps } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useImageSelection } from '@/hooks/images/useImageSelection';
import { useImageUpload, type ImageValue } from '@/hooks/images/useImageUpload';
import { createStyles } from '@/hooks/theme/createStyles';

import { AddImageButton } from './AddImageButton';
import { UploadProgress } from './UploadProgress';

const PREVIEW_MAX_HEIGHT = 200;

interface ImageFieldProps extends FieldProps {
  /** Width divided by height. */
  aspectRatio: number;
  value: ImageValue | null;
  onChange: (value: ImageValue | null) => void;
  onUploadingChange?: (isUploading: boolean) => void;
}

/** Picks, crops and uploads an image. `value` changes only once the upload has succeeded. */
export function ImageField({
  aspectRatio,
  value,
  onChange,
  onUploadingChange,
  error,
  ...fieldProps
}: ImageFieldProps): ReactElement {
  const { t } = useTranslation(['images', 'common']);
  const styles = useStyles();
  const { linkOpener } = useServices();
  const runIfOnline = useOnlineGuard();
  const upload = useImageUpload(onChange);
  const { problem, selectImage } = useImageSelection(aspectRatio, upload.start);
  const { localImage, isUploading } = upload;

  const reportUploading = useEffectEvent((isActive: boolean) => onUploadingChange?.(isActive));
  useEffect(() => reportUploading(isUploading), [isUploading]);

  // Showing the local file saves downloading what was just uploaded.
  const isLocal = upload.uploadedId === undefined || upload.uploadedId === value?.id;
  const uri = (isLocal ? localImage?.uri : undefined) ?? value?.url;
  const uploadError = upload.error ? getErrorMessage(upload.error, 'images') : undefined;
  const selectionError = problem === 'unreadable' ? t('unreadable') : undefined;

  function removeImage(): void {
    upload.cancel();
    if (!upload.error) onChange(null);
  }

  return (
    <FieldFrame {...fieldProps} error={selectionError ?? uploadError ?? error}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t('preview')}
          style={[
            styles.preview,
            { aspectRatio, maxWidth: PREVIEW_MAX_HEIGHT * aspectRatio },
            (isUploading || upload.error !== null) && styles.unsentPreview,
          ]}
        />
      ) : (
        <AddImageButton onPress={() => runIfOnline(selectImage)} />
      )}
      {isUploading && <UploadProgress percent={upload.percent} onCancel={upload.cancel} />}
      {uri && !isUploading ? (
        <ButtonRow>
          {upload.error && localImage ? (
            <Button
              size="small"
              variant="tonal"
              icon="refresh"
              label={t('retry')}
              onPress={() => runIfOnline(() => upload.start(localImage))}
            />
          ) : (
            <Button
              size="small"
              variant="tonal"
              icon="photo-library"
              label={t('change')}
              onPress={() => runIfOnline(selectImage)}
            />
          )}
          <Button size="small" variant="secondary" label={t('remove')} onPress={removeImage} />
        </ButtonRow>
      ) : null}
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
  preview: { width: '100%', borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  unsentPreview: { opacity: 0.5 },
}));
