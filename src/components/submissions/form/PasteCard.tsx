import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import type { SubmissionForm } from '@/hooks/submissions/formValues';
import { usePasteToFill } from '@/hooks/submissions/usePasteToFill';
import { createStyles } from '@/hooks/theme/createStyles';

const TEXT_MIN_WIDTH = 100;

export function PasteCard({ form }: { form: SubmissionForm }): ReactElement {
  const { t } = useTranslation('submit');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const runIfOnline = useOnlineGuard();
  const { paste, isParsing } = usePasteToFill(form);

  return (
    <View style={styles.card}>
      <Icon name="content-paste" color="accent" />
      <View style={[styles.text, { flexBasis: TEXT_MIN_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{t('paste.title')}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('paste.hint')}
        </Text>
      </View>
      <Button
        size="small"
        label={t('paste.action')}
        isLoading={isParsing}
        onPress={() => runIfOnline(paste)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.accentMuted,
  },
  text: { flexGrow: 1 },
}));
