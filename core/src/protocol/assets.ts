import { z } from 'zod';
import { idSchema } from './scalars';

/** The document types that can be inserted. */
export const MIME_TYPE_BY_EXTENSION = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ppt: 'application/vnd.ms-powerpoint',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
} as const;

export const uploadStateSchema = z.enum(['pending', 'uploading', 'done', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

export const documentAssetSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().nonnegative(),
  storagePath: z.string(),
  pageCount: z.int().nullish(),
  uploadState: uploadStateSchema,
});
export type DocumentAsset = z.infer<typeof documentAssetSchema>;
