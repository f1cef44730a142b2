import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, UPLOAD_CONTENT_TYPE } from '@sis/contract/files';
import { buildRequest } from '@sis/contract/request';
import type { Input, Output, Route } from '@sis/contract/route';
import { useRef, useState } from 'react';
import type { PickedFile, TransferRequest, TransferResponse } from '../../platform/files/types.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { RequestFailure } from '../../session/http-client.ts';
import { useSession } from '../../session/session-context.ts';
import { useProfile } from '../../shell/profile-context.ts';

export type UploadRoute = Route & { transfer: 'upload' };
export type DownloadRoute = Route & { transfer: 'download' };

const NO_ANSWER: RequestFailure = { status: 0, code: 'network_unavailable' };
export const TRANSFER_CANCELLED: RequestFailure = { status: 0, code: 'transfer_cancelled' };
const TOO_LARGE: RequestFailure = {
  status: 413,
  code: 'payload_too_large',
  params: { limitMegabytes: MAX_FILE_MEGABYTES },
};

/** `upload` and `download` reject with a `RequestFailure`. */
interface Transfer {
  upload: <R extends UploadRoute>(
    route: R,
    input: Input<R>,
    file: PickedFile,
  ) => Promise<Output<R>>;
  download: <R extends DownloadRoute>(route: R, input: Input<R>) => Promise<unknown>;
  /** Stops the running transfer, which then rejects with `TRANSFER_CANCELLED`. */
  cancelTransfer: () => void;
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
  const controllerRef = useRef<AbortController>(null);

  function runTransfer<R extends Route>(
    route: R,
    input: Input<R>,
    send: (request: TransferRequest) => Promise<TransferResponse>,
  ): Promise<Output<R>> {
    const url = serverUrl + buildRequest(route, input).url;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    return session
      .runAuthenticated(user.id, (headers, sessionSignal) => {
        const signal = AbortSignal.any([sessionSignal, controller.signal]);
        signal.throwIfAborted();
        return readResponse(send({ url, headers, signal, onProgress: setProgress }));
      })
      .catch((failure) => Promise.reject(controller.signal.aborted ? TRANSFER_CANCELLED : failure))
      .finally(() => setProgress(null));
  }

  return {
    progress,
    cancelTransfer: () => controllerRef.current?.abort(),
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
