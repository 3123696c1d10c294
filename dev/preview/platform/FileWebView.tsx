import type { ReactElement } from 'react';
import { usePlatform } from '../../../src/shared/platform/PlatformContext';
import type { FileWebViewProps } from '../../../src/shared/platform/views';

export function FileWebView({ path, onError }: FileWebViewProps): ReactElement {
  const { fileStorage } = usePlatform();
  return (
    <img className="fitted-content" alt="" src={fileStorage.getFileUri(path)} onError={onError} />
  );
}
