import { toFormData } from 'axios';

import { REQUEST_TIMEOUT_MS, type ApiClient } from './api-client';
import { ApiError, hasErrorCode } from './api-error';
import { downloadMedia, pullRecords, pushRecords } from './generated/sdk.gen';
import type {
  DownloadMediaData,
  PullReply,
  PushReply,
  SyncRecord,
  UploadMediaData,
  UploadMediaResponses,
} from './generated/types.gen';

export const MAX_FILE_BYTE_COUNT = 25 * 1024 * 1024;

/** 40 kbit/s. A transfer times out only on a link that is slower than this. */
const MIN_BYTES_PER_MS = 5;
const EXPECTED_PAGE_BYTE_COUNT = 1024 * 1024;

/** React Native's `FormData` reads a file from its URI; other runtimes take a `Blob`. */
export type FormFile = Blob | { uri: string; name: string; type: string };

export interface Upload {
  assetId: string;
  file: FormFile;
  byteCount: number;
}

export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

/** From the previous pull's reply. A first pull has cursor 0 and no epoch. */
export interface PullPosition {
  cursor: number;
  epoch: string | null;
}

/** The requests that sync makes. Each throws `ApiError`. */
export interface SyncApi {
  pushRecords(records: SyncRecord[], signal?: AbortSignal): Promise<PushReply>;
  pullRecords(position: PullPosition, signal?: AbortSignal): Promise<PullReply>;
  uploadFile(upload: Upload, signal?: AbortSignal): Promise<void>;
  hasFile(assetId: string, signal?: AbortSignal): Promise<boolean>;
  downloadFile(assetId: string, signal?: AbortSignal): Promise<Download>;
}

function getTransferTimeout(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

export function createSyncApi(client: ApiClient): SyncApi {
  return {
    async pushRecords(records, signal) {
      const timeout = getTransferTimeout(JSON.stringify(records).length);
      return (await pushRecords({ client, body: { records }, signal, timeout })).data;
    },

    async pullRecords({ cursor, epoch }, signal) {
      const query = { since: cursor, epoch: epoch ?? undefined };
      const timeout = getTransferTimeout(EXPECTED_PAGE_BYTE_COUNT);
      return (await pullRecords({ client, query, signal, timeout })).data;
    },

    // The generated `uploadMedia` would serialize React Native's file object as JSON text.
    async uploadFile({ assetId, file, byteCount }, signal) {
      const { data } = await client.post<UploadMediaResponses, unknown, true>({
        url: '/media' satisfies UploadMediaData['url'],
        security: [{ scheme: 'bearer', type: 'http' }],
        body: toFormData({ remoteAssetId: assetId, file }, new FormData()),
        signal,
        timeout: getTransferTimeout(byteCount),
      });
      if (data.remoteAssetId !== assetId) {
        throw new ApiError('service_unavailable', `(remoteAssetId is not ${assetId})`);
      }
    },

    async hasFile(assetId, signal) {
      try {
        await client.head({
          url: '/media/{id}' satisfies DownloadMediaData['url'],
          security: [{ scheme: 'bearer', type: 'http' }],
          path: { id: assetId },
          signal,
        });
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) return false;
        throw error;
      }
    },

    async downloadFile(assetId, signal) {
      const { data, headers } = await downloadMedia({
        client,
        path: { id: assetId },
        responseType: 'arraybuffer',
        signal,
        timeout: getTransferTimeout(MAX_FILE_BYTE_COUNT),
      });
      // The generated type describes the default `responseType`, a Blob.
      const body: unknown = data;
      return {
        bytes: new Uint8Array(body as ArrayBuffer),
        contentType: String(headers['content-type']),
      };
    },
  };
}
