import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextFieldProps } from '@/components/ui';
import { TEXT_LIMITS, type TextFieldName } from '@/hooks/submissions/formLimits';
import type { SubmissionControl } from '@/hooks/submissions/formValues';
import { useHighlightedFields } from '@/hooks/submissions/useHighlightedFields';

interface SubmissionTextFieldProps extends Omit<
  TextFieldProps,
  'label' | 'value' | 'onBlur' | 'ref'
> {
  control: SubmissionControl;
  name: TextFieldName;
}

/** A text field whose label, placeholder, counter and highlight follow from `name`. */
export function SubmissionTextField({
  control,
  name,
  ...fieldProps
}: SubmissionTextFieldProps): ReactElement {
  const { t } = useTranslation('submit');

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      characterLimit={TEXT_LIMITS[name].maxLength}
      isHighlighted={useHighlightedFields(control).includes(name)}
      {...fieldProps}
    />
  );
}
