import type { AxiosInstance } from 'axios';
import type { LocalFile } from '../../../shared/platform/files';
import type { PinnedTransport } from '../../../shared/platform/transport';

interface FeedbackRequest {
  text: string;
  appVersion: string;
  log: LocalFile | null;
}

export async function sendFeedback(
  httpClient: AxiosInstance,
  transport: PinnedTransport,
  { log, ...fields }: FeedbackRequest,
): Promise<void> {
  const body = await transport.createMultipartBody(log ? { ...fields, log } : fields);
  await httpClient.post('/feedback', body);
}
