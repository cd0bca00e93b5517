import { Image, type ImageLoadEventData } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PosterViewer } from '@/components/opportunities/PosterViewer';
import { Notice, Touchable } from '@/components/ui';
import { POSTER_OUTPUT } from '@/constants/images';
import { radius } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

const MIN_ASPECT_RATIO = 1 / 2;

interface ReviewPosterProps {
  title: string;
  imageUrl: string;
  onLoad: () => void;
}

/** Unlike Detail's cover, it shows the whole image at full resolution and reports a failure. */
export function ReviewPoster({ title, imageUrl, onLoad }: ReviewPosterProps): ReactElement {
  const { t } = useTranslation(['moderation', 'opportunity', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function handleLoad({ source }: ImageLoadEventData): void {
    setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO));
    onLoad();
  }

  if (hasFailed) {
    return (
      <Notice
        role="alert"
        tone="warning"
        icon="broken-image"
        title={t('review.poster.errorTitle')}
        message={t('review.poster.errorMessage')}
        action={{ label: t('common:actions.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('opportunity:poster.open')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { aspectRatio: aspectRatio ?? POSTER_OUTPUT.aspectRatio }]}
      >
        {aspectRatio === null && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Image
          testID="review-poster"
          source={imageUrl}
          contentFit="contain"
          onLoad={handleLoad}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <PosterViewer
          title={title}
          imageUrl={imageUrl}
          thumbnailUrl={imageUrl}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
