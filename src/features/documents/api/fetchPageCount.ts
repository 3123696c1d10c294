import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { CONVERSION_TIMEOUT_MS, getAssetUrl, type AssetReference } from './assetFiles';

const responseSchema = z.object({ pageCount: z.int().nonnegative() });

/** Waits until the server has converted the asset, and returns its page count. */
export async function fetchPageCount(
  httpClient: AxiosInstance,
  projectId: string,
  asset: AssetReference,
): Promise<number> {
  const url = `${getAssetUrl(projectId, asset)}/pages`;
  const response = await httpClient.get(url, { timeout: CONVERSION_TIMEOUT_MS });
  return responseSchema.parse(response.data).pageCount;
}
