import type { FastifyRequest } from 'fastify';

/** HTTP clients add a default Content-Type to a POST or DELETE that has no body, and Fastify would refuse it. */
export function ignoreContentTypeWithoutBody({ headers }: FastifyRequest): void {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
}
