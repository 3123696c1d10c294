import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { removeQueryString } from './paths';

export interface LogSettings {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** Writes one line per request. Query strings hold tokens and authorisation codes, so no line has one. */
class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(
    error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const durationMs = Math.round(reply.elapsedTime);
    reply.log.info(
      { req: request, res: reply, err: error ?? undefined, durationMs },
      'Request completed',
    );
  }
}

export function createLoggingOptions(
  settings: LogSettings,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLogController(),
    logger: {
      ...settings,
      serializers: {
        req: ({ method, url, ip }) => ({ method, path: removeQueryString(url), ip }),
        // @fastify/websocket logs the URL of an upgrade to an HTTP route under this key.
        path: removeQueryString,
        // The other properties of a database error quote rows, which hold board content.
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  };
}
