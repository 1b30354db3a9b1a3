import { uploadPhoto } from '../../api';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Sends a part from `Services.createJpegPart` to POST /media, and returns the photo's URL. */
export async function uploadJpeg(
  file: Blob,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const formData = new FormData();
  formData.append('file', file);
  const { data } = await uploadPhoto({
    body: { file },
    // The generated serializer encodes React Native's file descriptor as JSON.
    bodySerializer: () => formData,
    // axios defaults to a URL-encoded type, which Android refuses for a multipart body.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    throwOnError: true,
  });
  return data.url;
}
