import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { uploadImage } from '@/api/generated';
import { UPLOAD_TIMEOUT_MS } from '@/api/timeouts';
import { useServices } from '@/contexts/ServicesContext';
import type { LocalImage } from '@/services/imagePicker';

export interface ImageValue {
  id: string;
  url: string;
}

export interface ImageUpload {
  /** The local file of the latest upload, until `cancel`. */
  localImage: LocalImage | undefined;
  uploadedId: string | undefined;
  isUploading: boolean;
  percent: number;
  error: Error | null;
  start: (image: LocalImage) => void;
  cancel: () => void;
}

export function useImageUpload(onUploaded: (image: ImageValue) => void): ImageUpload {
  const { imagePicker } = useServices();
  const [percent, setPercent] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async ({ image, signal }: { image: LocalImage; signal: AbortSignal }) => {
      const formData = await imagePicker.createUploadBody(image);
      const { data } = await uploadImage({
        // A React Native file is no Blob, so `bodySerializer` replaces this body.
        body: { file: new Blob() },
        bodySerializer: () => formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) => setPercent(Math.round(progress * 100)),
      });
      return data;
    },
  });

  function cancel(): void {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  function start(image: LocalImage): void {
    cancel();
    setPercent(0);
    abortControllerRef.current = new AbortController();
    mutation.mutate(
      { image, signal: abortControllerRef.current.signal },
      { onSuccess: ({ id, url }) => onUploaded({ id, url }) },
    );
  }

  return {
    localImage: mutation.variables?.image,
    uploadedId: mutation.data?.id,
    isUploading: mutation.isPending,
    percent,
    error: mutation.error,
    start,
    cancel,
  };
}
