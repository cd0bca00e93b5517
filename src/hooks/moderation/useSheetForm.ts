import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorStatus } from '@/api/ApiError';
import { applyFieldErrors } from '@/api/applyFieldErrors';

import { useModerationAction } from './useModerationAction';

interface SheetFormOptions<TValues extends FieldValues> {
  schema: z.ZodType<TValues, TValues>;
  defaultValues: DefaultValues<TValues>;
  namespace?: string;
  send: (values: TValues) => Promise<unknown>;
  onSuccess?: () => void;
  onClose: () => void;
}

interface SheetForm<TValues extends FieldValues> {
  form: UseFormReturn<TValues>;
  submit: () => void;
  isPending: boolean;
}

/** A form in a sheet. It keeps its values until they are sent, and closes on success or a 409. */
export function useSheetForm<TValues extends FieldValues>({
  schema,
  defaultValues,
  namespace = 'moderation',
  send,
  onSuccess,
  onClose,
}: SheetFormOptions<TValues>): SheetForm<TValues> {
  const form = useForm<TValues>({ defaultValues, resolver: zodResolver(schema) });
  const { run, isPending } = useModerationAction({
    send,
    onSuccess: () => {
      form.reset();
      onClose();
      onSuccess?.();
    },
    onError: (error) => {
      applyFieldErrors(error, form, { namespace });
      if (hasErrorStatus(error, 409)) onClose();
    },
  });

  return { form, submit: () => void form.handleSubmit(run)(), isPending };
}
