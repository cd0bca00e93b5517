import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import type { SubmissionForm } from '@/hooks/submissions/formValues';
import { usePasteToFill } from '@/hooks/submissions/usePasteToFill';
import { createStyles } from '@/hooks/theme/createStyles';

export function PasteCard({ form }: { form: SubmissionForm }): ReactElement {
  const { t } = useTranslation('submit');
  const styles = useStyles();
  const runIfOnline = useOnlineGuard();
  const { paste, isParsing } = usePasteToFill(form);

  return (
    <View style={styles.card}>
      <Icon name="content-paste" color="accent" />
      <View style={styles.text}>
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
  text: { flexGrow: 1, flexBasis: '40%' },
}));
