import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import mime from 'mime';
import { OperatorError } from '../../operator-error.ts';
import type { ServerConfig } from '../../services.ts';
import type { UpdateTarget } from '../../system/updates/app-updates.ts';
import { storeAsset, type StoredAsset } from './assets.ts';

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

/** The output directory of `npm run build:phone`. */
export interface ExpoExport {
  directory: string;
  appConfig: { version: string; runtimeVersion: string; extra: { serverUrl: string } };
  fileMetadata: Record<UpdateTarget['platform'], PlatformFiles>;
}

interface ManifestAsset extends StoredAsset {
  /** The client does not download a key that it already holds. */
  key: string;
  contentType: string;
  fileExtension?: string;
}

/** A manifest without its `id` and `createdAt`. */
export interface ManifestContent {
  runtimeVersion: string;
  launchAsset: ManifestAsset;
  assets: ManifestAsset[];
  metadata: object;
  extra: { expoClient: ExpoExport['appConfig'] };
}

export async function readExpoExport(directory: string): Promise<ExpoExport> {
  try {
    const { fileMetadata } = JSON.parse(await readFile(join(directory, 'metadata.json'), 'utf8'));
    const appConfig = JSON.parse(await readFile(join(directory, 'app-config.json'), 'utf8'));
    return { directory, appConfig, fileMetadata };
  } catch (cause) {
    throw new OperatorError(
      `${directory} has no readable metadata.json and app-config.json. Run "npm run build:phone" first.`,
      { cause },
    );
  }
}

/** Copies one platform's files into the data directory and describes them. */
export async function storeExport(
  config: ServerConfig,
  { directory, appConfig, fileMetadata }: ExpoExport,
  platform: UpdateTarget['platform'],
): Promise<ManifestContent> {
  const files = fileMetadata[platform];
  const bundle = await storeAsset(config, join(directory, files.bundle));
  const assetsByKey = new Map<string, ManifestAsset>();
  for (const { path, ext } of files.assets) {
    const key = basename(path);
    assetsByKey.set(key, {
      ...(await storeAsset(config, join(directory, path))),
      key,
      contentType: mime.getType(ext) ?? 'application/octet-stream',
      fileExtension: `.${ext}`,
    });
  }
  return {
    runtimeVersion: appConfig.runtimeVersion,
    launchAsset: { ...bundle, key: bundle.hash, contentType: 'application/javascript' },
    assets: [...assetsByKey.values()],
    metadata: {},
    extra: { expoClient: appConfig },
  };
}
