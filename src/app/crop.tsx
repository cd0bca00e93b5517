import { Redirect, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { CropScreen } from '@/components/images/CropScreen';
import { useCropRequestStore } from '@/stores/cropRequest';

export default function CropRoute(): ReactElement {
  const [request] = useState(() => useCropRequestStore.getState().request);
  // A request is used once, so that a later link to this route cannot show the image again.
  useEffect(() => useCropRequestStore.setState({ request: null }), []);
  if (!request) return <Redirect href="/" />;

  return (
    <>
      {/* The back swipe of iOS would compete with dragging the image. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <CropScreen {...request} />
    </>
  );
}
