import { getDownloadName } from './download-name.ts';
import { pickDocument } from './pick-document.ts';
import type { DeviceFiles, TransferRequest } from './types.ts';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body?: Blob,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));

    const progressSource: XMLHttpRequestEventTarget = body ? request.upload : request;
    progressSource.addEventListener('progress', ({ loaded, total }) =>
      onProgress(total ? loaded / total : 0),
    );
    request.addEventListener('load', () => resolve(request));
    request.addEventListener('error', reject);
    request.addEventListener('abort', reject);
    signal.addEventListener('abort', () => request.abort(), { once: true });
    request.send(body);
  });
}

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const browserFiles: DeviceFiles = {
  // A phone's browser offers the camera and photos in its own file dialog.
  sources: ['document'],
  pickFile: pickDocument,
  async uploadFile(request, file) {
    const { status, response } = await sendRequest(request, file.content as Blob);
    return { status, bodyText: await response.text() };
  },
  async downloadFile(request) {
    const result = await sendRequest(request);
    if (result.status !== 200) {
      return { status: result.status, bodyText: await result.response.text() };
    }
    saveBlob(result.response, getDownloadName(result.getResponseHeader('content-disposition')));
    return { status: 200, bodyText: '' };
  },
  // The browser keeps downloads in the user's own directory, out of the app's reach.
  deleteLocalCopies: async () => {},
};
