import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { API_PREFIX } from '@sis/contract/route';
import type { ServerConfig } from '../../services.ts';

export const ASSETS_URL_PREFIX = `${API_PREFIX}/updates/assets/`;

export interface StoredAsset {
  /** SHA-256 in unpadded base64url, as the update protocol requires. */
  hash: string;
  url: string;
}

export function getAssetsDirectory({ dataDirectory }: ServerConfig): string {
  return resolve(dataDirectory, 'updates');
}

/** Stores a file under its own hash, so that an address never changes its content. */
export async function storeAsset(config: ServerConfig, sourcePath: string): Promise<StoredAsset> {
  const bytes = await readFile(sourcePath);
  const digest = createHash('sha256').update(bytes).digest();
  const fileName = digest.toString('hex');
  const directory = getAssetsDirectory(config);
  const temporaryPath = join(directory, `${randomUUID()}.tmp`);

  await mkdir(directory, { recursive: true });
  await writeFile(temporaryPath, bytes, { flush: true });
  await rename(temporaryPath, join(directory, fileName));
  return {
    hash: digest.toString('base64url'),
    url: config.publicUrl + ASSETS_URL_PREFIX + fileName,
  };
}
