import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { POSTER_OUTPUT } from '@/constants/images';
import { brandColors, radius, spacing } from '@/constants/theme';

import { CategoryCover } from './CategoryCover';
import type { OpportunityContent } from './OpportunityContent';
import { PosterViewer } from './PosterViewer';

/** Shows the thumbnail; the full image is downloaded only when the user opens it. */
export function OpportunityCover({
  opportunity,
}: {
  opportunity: OpportunityContent;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { category, title, imageUrl } = opportunity;
  if (!imageUrl || failedUrl === imageUrl) return <CategoryCover category={category} />;

  const thumbnailUrl = opportunity.thumbnailUrl ?? imageUrl;
  return (
    <>
      <Touchable
        accessibilityLabel={t('poster.open')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.poster}
      >
        <CategoryCover category={category} style={StyleSheet.absoluteFill} />
        <Image
          source={thumbnailUrl}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.expandIcon}>
          <Icon name="fullscreen" size={22} color="onPrimary" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <PosterViewer
          title={title}
          imageUrl={imageUrl}
          thumbnailUrl={thumbnailUrl}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: POSTER_OUTPUT.aspectRatio, borderRadius: radius.card, overflow: 'hidden' },
  expandIcon: {
    position: 'absolute',
    bottom: spacing.sm,
    end: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: brandColors.scrim,
  },
});
