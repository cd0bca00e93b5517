import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { buildFormSchema } from './formValidation';
import type { FormValues, SubmissionForm, ValidFormValues } from './formValues';

/** A change to the key can resolve the error shown on the value. */
const DEPENDENT_FIELDS: Partial<Record<string, keyof FormValues>> = {
  category: 'applyUrl',
  contact: 'applyUrl',
  startDate: 'endDate',
};

interface SubmissionFormOptions {
  initialValues: FormValues;
  needsPostingRules: boolean;
  onChange: (values: FormValues) => void;
}

export function useSubmissionForm({
  initialValues,
  needsPostingRules,
  onChange,
}: SubmissionFormOptions): SubmissionForm {
  const form = useForm<FormValues, unknown, ValidFormValues>({
    defaultValues: initialValues,
    resolver: zodResolver(buildFormSchema(needsPostingRules)),
  });

  const handleChange = useEffectEvent((name: string) => {
    const highlightedFields = form.getValues('highlightedFields');
    if (highlightedFields.includes(name)) {
      form.setValue(
        'highlightedFields',
        highlightedFields.filter((field) => field !== name),
      );
    }
    const { category, criteria } = form.getValues();
    // Criteria that were added before the category get a job's default too.
    if (name === 'category' && category === 'job' && criteria) {
      form.setValue('criteria', { ...criteria, hasOtherRequirements: true });
    }
    const dependentField = DEPENDENT_FIELDS[name];
    if (dependentField && form.getFieldState(dependentField).invalid) {
      void form.trigger(dependentField);
    }
    onChange(form.getValues());
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => name && handleChange(name),
      }),
    [form],
  );

  return form;
}
