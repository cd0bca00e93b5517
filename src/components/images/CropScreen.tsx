import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { Button, Screen, StackHeader, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import type { CropRequest } from '@/stores/cropRequest';
import { getCropRectangle, getInitialFraming } from '@/hooks/images/cropGeometry';

import { CropControls } from './CropControls';
import { CropStage } from './CropStage';

export function CropScreen({ image, aspectRatio, onCrop }: CropRequest): ReactElement {
  const { t } = useTranslation('images');
  const goBack = useGoBack();
  const bounds = { width: image.width, height: image.height, aspectRatio };
  const framing = useSharedValue(getInitialFraming(bounds));

  function confirmCrop(): void {
    onCrop(getCropRectangle(bounds, framing.get()));
    goBack();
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
          <Button label={t('crop.confirm')} onPress={confirmCrop} />
        </>
      }
    >
      <CropStage uri={image.uri} bounds={bounds} framing={framing} />
    </Screen>
  );
}
