import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

export function AddImageButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('images');
  const styles = useStyles();

  return (
    <Touchable aria-label={t('add')} onPress={onPress} style={styles.button}>
      <IconTile icon="add-photo-alternate" />
      <Text variant="label" color="accent" align="center">
        {t('add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
