import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { ApiError } from '../services/httpClient';
import { convertToJpeg } from '../services/photos/convertToJpeg';
import { uploadJpeg } from '../services/photos/uploadJpeg';
import { getErrorMessage } from '../utils/errorMessages';
import { photoErrorMessages } from '../utils/errorMessages/photos';

/** A form may submit only while this is `idle`; otherwise a chosen photo would be left out. */
export type PhotoUploadStatus = 'idle' | 'uploading' | 'failed';

export interface PhotoUpload {
  id: number;
  localUri: string;
  /** From 0 to 1. */
  progress: number;
  /** The user-facing reason, after a failure. */
  errorMessage?: string;
}

interface PhotoUploadOptions {
  onUploaded: (url: string, localUri: string) => void;
  onStatusChange?: (status: PhotoUploadStatus) => void;
}

function getStatus(uploads: PhotoUpload[]): PhotoUploadStatus {
  if (uploads.length === 0) {
    return 'idle';
  }
  return uploads.some((upload) => !upload.errorMessage) ? 'uploading' : 'failed';
}

/** Any error that is not the request's comes from decoding the file. */
function describeFailure(error: unknown): string {
  return error instanceof ApiError ? getErrorMessage(error) : photoErrorMessages.invalid_photo;
}

/**
 * A queue of unfinished uploads. One runs at a time, which keeps the chosen order and holds one
 * decoded image in memory. Removing an upload or unmounting aborts its request.
 */
export function usePhotoUploads({ onUploaded, onStatusChange }: PhotoUploadOptions) {
  const { createJpegPart } = useServices();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const nextIdRef = useRef(0);
  const activeUpload = uploads.find((upload) => !upload.errorMessage);
  const status = getStatus(uploads);

  function updateUpload(id: number, changes: Partial<PhotoUpload>) {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: number) {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  function addUploads(localUris: string[]) {
    const added = localUris.map((localUri) => ({ id: nextIdRef.current++, localUri, progress: 0 }));
    setUploads((current) => [...current, ...added]);
  }

  function retryUpload({ id, localUri }: PhotoUpload) {
    removeUpload(id);
    addUploads([localUri]);
  }

  const reportUploaded = useEffectEvent(onUploaded);
  const reportStatus = useEffectEvent(() => onStatusChange?.(status));

  const startActiveUpload = useEffectEvent((signal: AbortSignal) => {
    if (!activeUpload) {
      return;
    }
    const { id, localUri } = activeUpload;
    const onProgress = (progress: number) => updateUpload(id, { progress });
    convertToJpeg(localUri)
      .then(async (jpegUri) => {
        const url = await uploadJpeg(await createJpegPart(jpegUri), { signal, onProgress });
        reportUploaded(url, jpegUri);
        removeUpload(id);
      })
      .catch((error: unknown) => updateUpload(id, { errorMessage: describeFailure(error) }));
  });

  useEffect(() => {
    const controller = new AbortController();
    startActiveUpload(controller.signal);
    return () => controller.abort();
  }, [activeUpload?.id]);

  useEffect(() => {
    reportStatus();
  }, [status]);

  return { uploads, addUploads, retryUpload, removeUpload };
}
