import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { buildRequest } from '@sis/contract/request';
import type { Input, Output, Route } from '@sis/contract/route';
import { useState } from 'react';
import type { PickedFile, TransferRequest, TransferResponse } from '../../platform/files/types.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { RequestFailure } from '../../session/http-client.ts';
import { useSession } from '../../session/session-context.ts';
import { useProfile } from '../../shell/profile-context.ts';

export type UploadRoute = Route & { transfer: 'upload' };
export type DownloadRoute = Route & { transfer: 'download' };

const NO_ANSWER: RequestFailure = { status: 0, code: 'network_unavailable' };
const TOO_LARGE: RequestFailure = {
  status: 413,
  code: 'payload_too_large',
  params: { limitMegabytes: MAX_FILE_MEGABYTES },
};

/** Both functions reject with a `RequestFailure`. */
interface Transfer {
  upload: <R extends UploadRoute>(
    route: R,
    input: Input<R>,
    file: PickedFile,
  ) => Promise<Output<R>>;
  download: <R extends DownloadRoute>(route: R, input: Input<R>) => Promise<unknown>;
  /** From 0 to 1 while a transfer runs, otherwise null. */
  progress: number | null;
}

async function readResponse(pendingResponse: Promise<TransferResponse>): Promise<object> {
  const { status, body } = await pendingResponse
    .then((response) => ({ status: response.status, body: JSON.parse(response.bodyText || '{}') }))
    .catch(() => Promise.reject(NO_ANSWER));
  if (status !== 200) {
    throw { ...body, status };
  }
  return body;
}

export function useTransfer(): Transfer {
  const { files, serverUrl } = usePlatform();
  const session = useSession();
  const { user } = useProfile();
  const [progress, setProgress] = useState<number | null>(null);

  function runTransfer<R extends Route>(
    route: R,
    input: Input<R>,
    send: (request: TransferRequest) => Promise<TransferResponse>,
  ): Promise<Output<R>> {
    const url = serverUrl + buildRequest(route, input).url;
    setProgress(0);
    return session
      .runAuthenticated(user.id, (headers, signal) =>
        readResponse(send({ url, headers, signal, onProgress: setProgress })),
      )
      .finally(() => setProgress(null));
  }

  return {
    progress,
    download: (route, input) => runTransfer(route, input, (request) => files.downloadFile(request)),
    async upload(route, input, file) {
      if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        throw TOO_LARGE;
      }
      return runTransfer(route, input, (request) => {
        const headers = { ...request.headers, 'content-type': UPLOAD_CONTENT_TYPE };
        return files.uploadFile({ ...request, headers }, file);
      });
    },
  };
}
