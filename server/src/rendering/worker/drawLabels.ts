import type { DrawLabels } from '@inkhall/core/drawing/types';
import { formatByteSize } from '@inkhall/core/text/formatByteSize';
import type { ExportLanguage } from '../types';

const LABELS_BY_LANGUAGE: Record<ExportLanguage, Omit<DrawLabels, 'formatFileSize'>> = {
  en: {
    unsupportedItem: 'Not supported in exports',
    uploading: 'Uploading',
    uploadFailed: 'Upload failed',
    formatPageCount: pageCount => (pageCount === 1 ? '1 page' : `${pageCount} pages`),
  },
  de: {
    unsupportedItem: 'Im Export nicht unterstützt',
    uploading: 'Wird hochgeladen',
    uploadFailed: 'Upload fehlgeschlagen',
    formatPageCount: pageCount => (pageCount === 1 ? '1 Seite' : `${pageCount} Seiten`),
  },
  zh: {
    unsupportedItem: '不支持导出',
    uploading: '正在上传',
    uploadFailed: '上传失败',
    formatPageCount: pageCount => `${pageCount} 页`,
  },
};

export function getDrawLabels(language: ExportLanguage): DrawLabels {
  return {
    ...LABELS_BY_LANGUAGE[language],
    formatFileSize: sizeBytes => formatByteSize(sizeBytes, language),
  };
}
