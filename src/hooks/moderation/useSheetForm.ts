import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorStatus } from '@/api/ApiError';
import { applyFieldErrors } from '@/api/applyFieldErrors';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';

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
  const runIfOnline = useOnlineGuard();
  const form = useForm<TValues>({ defaultValues, resolver: zodResolver(schema) });
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onError: (error) => {
      applyFieldErrors(error, form, { namespace });
      if (hasErrorStatus(error, 409)) onClose();
    },
  });

  function handleSuccess(): void {
    form.reset();
    onClose();
    onSuccess?.();
  }

  const handleSubmit = form.handleSubmit((values) =>
    runIfOnline(() => mutate(values, { onSuccess: handleSuccess })),
  );

  return { form, submit: () => void handleSubmit(), isPending };
}
