import type { DrawOptions } from '@inkhall/core/drawing/types';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { formatByteSize } from '@inkhall/core/text/formatByteSize';
import type { CanvasController } from '../types';

/** Returns the options that draw `scene` in the current theme and language. `canvas` supplies document images. */
export function useDrawOptions(
  scene: DrawOptions['scene'],
  canvas?: CanvasController,
): DrawOptions {
  const { colorScheme } = useTheme();
  const { t, i18n } = useTranslation('canvas');
  const { language } = i18n;
  return useMemo(
    () => ({
      scene,
      colorScheme,
      labels: {
        unsupportedItem: t('unsupportedItem'),
        uploading: t('uploading'),
        uploadFailed: t('uploadFailed'),
        formatPageCount: memoize((count: number) => t('pageCount', { count })),
        formatFileSize: memoize((sizeBytes: number) => formatByteSize(sizeBytes, language)),
      },
      getImageUri: (item, width) => canvas?.internals.renderer.getImageUri(item, width) ?? null,
    }),
    [scene, canvas, colorScheme, t, language],
  );
}
