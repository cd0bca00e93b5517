import { isCancel } from 'axios';
import { useEffect, useRef, useState } from 'react';

import { ApiError, hasErrorStatus, isConnectionError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { uploadImage } from '@/api/generated';
import { UPLOAD_TIMEOUT_MS } from '@/api/timeouts';
import { useServices } from '@/contexts/ServicesContext';
import { i18n } from '@/locales';

import type { ImageValue } from './imageValue';

type SendRequest<TResult> = (imageId: string | null) => Promise<TResult>;

export interface ImageUpload {
  /** Null while nothing is uploading. */
  percent: number | null;
  cancel: () => void;
  /** Uploads `image` unless the server has it, then calls `send` with its id. */
  sendWithImage: <TResult>(
    image: ImageValue | null,
    send: SendRequest<TResult>,
  ) => Promise<TResult>;
}

/** Reports a refused or unreadable image as an error of the form field `field`. */
function convertUploadError(error: unknown, field: string): unknown {
  if (isCancel(error) || isConnectionError(error) || hasErrorStatus(error, 401)) return error;
  const code = 'upload_failed';
  const message =
    error instanceof ApiError ? getErrorMessage(error, 'images') : i18n.t('images:unreadable');
  const fieldErrors = [{ field, code, message }];
  return new ApiError({ status: 422, code, message: String(error), fieldErrors });
}

function isUnknownImageError(error: unknown): boolean {
  return (
    error instanceof ApiError && error.fieldErrors.some(({ code }) => code === 'unknown_image')
  );
}

/** A form uploads its image only when it is sent, because the server deletes unused uploads. */
export function useImageUpload(field: string): ImageUpload {
  const { imageStore } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const lastUploadRef = useRef<{ fileName: string; id: string }>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function postFile(fileName: string): Promise<string> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const formData = await imageStore.createUploadBody(fileName);
    const { data } = await uploadImage({
      // A React Native file is no Blob, so `bodySerializer` replaces this body.
      body: { file: new Blob() },
      bodySerializer: () => formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      // A throttled progress event can arrive after the request has ended.
      onUploadProgress: ({ progress }) =>
        setPercent((current) => (current === null ? null : Math.round((progress ?? 0) * 100))),
    });
    lastUploadRef.current = { fileName, id: data.id };
    return data.id;
  }

  function uploadFile(fileName: string): Promise<string> {
    setPercent(0);
    return postFile(fileName)
      .catch((error: unknown) => Promise.reject(convertUploadError(error, field)))
      .finally(() => setPercent(null));
  }

  function sendWithImage<TResult>(
    image: ImageValue | null,
    send: SendRequest<TResult>,
  ): Promise<TResult> {
    if (image === null || 'id' in image) return send(image?.id ?? null);
    const lastUpload = lastUploadRef.current;
    if (lastUpload?.fileName !== image.fileName) return uploadFile(image.fileName).then(send);
    return send(lastUpload.id).catch((error: unknown) =>
      isUnknownImageError(error) ? uploadFile(image.fileName).then(send) : Promise.reject(error),
    );
  }

  return { percent, cancel: () => abortControllerRef.current?.abort(), sendWithImage };
}
