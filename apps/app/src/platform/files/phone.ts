import { MINUTE_MS } from '@sis/rules/durations';
import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { getDownloadName } from './download-name.ts';
import { pickDocument } from './pick-document.ts';
import type { DeviceFiles, PickedFile } from './types.ts';

const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;
const PHOTO_QUALITY = 0.8;

const { fs } = BlobUtil;
const DOWNLOADS_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;
const LOCAL_COPY_DIRECTORIES = [
  DOWNLOADS_DIRECTORY,
  `${fs.dirs.CacheDir}/DocumentPicker`,
  `${fs.dirs.CacheDir}/ImagePicker`,
];

async function pickPhoto(source: 'photoLibrary' | 'camera'): Promise<PickedFile | null> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw Object.assign(new Error('Camera permission is denied'), { code: 'camera_denied' });
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images', quality: PHOTO_QUALITY });
  const [asset] = assets ?? [];
  return asset
    ? { name: asset.fileName ?? 'photo.jpg', sizeBytes: asset.fileSize, content: asset.uri }
    : null;
}

/** `totalBytes` is -1 for a streamed response, whose length is unknown. */
function getFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

async function runCancellable(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

async function shareDownload(response: FetchBlobResponse): Promise<void> {
  const headers = new Headers(response.info().headers);
  const directory = `${DOWNLOADS_DIRECTORY}/${randomUUID()}`;
  const fileName = getDownloadName(headers.get('content-disposition'));
  await fs.mkdir(directory);
  await fs.mv(response.path(), `${directory}/${fileName}`);
  await shareAsync(`file://${directory}/${encodeURIComponent(fileName)}`);
}

export const phoneFiles: DeviceFiles = {
  sources: ['document', 'photoLibrary', 'camera'],
  pickFile: (source) => (source === 'document' ? pickDocument() : pickPhoto(source)),
  async uploadFile({ url, headers, signal, onProgress }, file) {
    const path = decodeURIComponent((file.content as string).replace('file://', ''));
    const task = BlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS })
      .fetch('POST', url, headers, BlobUtil.wrap(path))
      .uploadProgress((sentBytes, totalBytes) => onProgress(getFraction(sentBytes, totalBytes)));
    const response = await runCancellable(task, signal);
    return { status: response.info().status, bodyText: await response.text() };
  },
  async downloadFile({ url, headers, signal, onProgress }) {
    const path = `${DOWNLOADS_DIRECTORY}/${randomUUID()}.part`;
    const task = BlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS, path })
      .fetch('GET', url, headers)
      .progress((receivedBytes, totalBytes) =>
        onProgress(getFraction(Number(receivedBytes), Number(totalBytes))),
      );
    const response = await runCancellable(task, signal);
    const { status } = response.info();
    if (status !== 200) {
      return { status, bodyText: await response.text() };
    }
    await shareDownload(response);
    return { status, bodyText: '' };
  },
  async deleteLocalCopies() {
    for (const directory of LOCAL_COPY_DIRECTORIES) {
      if (await fs.exists(directory)) {
        await fs.unlink(directory);
      }
    }
  },
};
