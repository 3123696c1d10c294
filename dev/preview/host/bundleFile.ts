import { createReadStream } from 'node:fs';
import type { RequestListener } from 'node:http';

/** Returns a handler that serves a bundle written by `buildPreviewBundle`. */
export function createBundleFileHandler(bundlePath: string): RequestListener {
  return (_request, response) => {
    response.setHeader('content-type', 'text/javascript; charset=utf-8');
    createReadStream(bundlePath).pipe(response);
  };
}
