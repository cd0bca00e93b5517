import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EligibilityCard } from '@/components/eligibility/EligibilityCard';
import { OpportunityDetailBody } from '@/components/opportunities/OpportunityDetailBody';
import { Button, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useImageUri } from '@/hooks/images/useImageUri';
import type { ValidFormValues } from '@/hooks/submissions/formValues';
import { usePostingOrganizations } from '@/hooks/submissions/usePostingOrganizations';
import { createStyles } from '@/hooks/theme/createStyles';

interface PreviewSheetProps {
  values: ValidFormValues;
  onClose: () => void;
}

export function PreviewSheet({ values, onClose }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation('submit');
  const styles = useStyles();
  const organization = usePostingOrganizations().find(({ id }) => id === values.organizationId);
  const imageUrl = useImageUri(values.image);
  const applyUrl = values.applyUrl.trim();

  return (
    <Sheet
      isOpen
      layout="full"
      title={t('preview')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('keepEditing')} onPress={onClose} />}
    >
      <View style={styles.page}>
        <OpportunityDetailBody
          opportunity={{
            ...values,
            organization: organization ?? null,
            imageUrl,
            applyUrl: applyUrl ? `https://${applyUrl.replace(/^https:\/\//i, '')}` : null,
            contact: values.contact.trim() || null,
          }}
        >
          <EligibilityCard opportunity={values} isPreview />
        </OpportunityDetailBody>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Extends over the sheet's padding, so that the cards stand on the detail screen's background.
  page: {
    margin: -spacing.lg,
    marginTop: 0,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
