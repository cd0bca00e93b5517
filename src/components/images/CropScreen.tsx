import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { Button, Screen, StackHeader, Text } from '@/components/ui';
import { getCropRectangle, getInitialFraming } from '@/hooks/images/cropGeometry';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import type { CropRequest } from '@/stores/cropRequest';

import { CropControls } from './CropControls';
import { CropStage } from './CropStage';

export function CropScreen({ image, aspectRatio, onCrop }: CropRequest): ReactElement {
  const { t } = useTranslation('images');
  const goBack = useGoBack();
  const bounds = { width: image.width, height: image.height, aspectRatio };
  const framing = useSharedValue(getInitialFraming(bounds));
  const { mutate, isIdle } = useMutation({ mutationFn: onCrop });

  function confirmCrop(): void {
    mutate(getCropRectangle(bounds, framing.get()), { onSuccess: goBack });
  }

  return (
    <Screen
      header={<StackHeader title={t('crop.title')} backIcon="close" />}
      footer={
        <>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('crop.hint')}
          </Text>
          <CropControls bounds={bounds} framing={framing} />
          <Button label={t('crop.confirm')} isLoading={!isIdle} onPress={confirmCrop} />
        </>
      }
    >
      <CropStage uri={image.uri} bounds={bounds} framing={framing} />
    </Screen>
  );
}
