import fastifyStatic from '@fastify/static';
import { createEnumField, object, string } from '@sis/contract/fields';
import { API_PREFIX } from '@sis/contract/route';
import type { FastifyInstance, FastifyReply } from 'fastify';
import FormData from 'form-data';
import type { Feature } from '../../feature.ts';
import { validateInput } from '../../http/validate-input.ts';
import type { Services } from '../../services.ts';
import { type AppUpdate, listLatestUpdates } from '../../system/updates/app-updates.ts';
import { ASSETS_URL_PREFIX, getAssetsDirectory } from './assets.ts';
import { PHONE_PLATFORMS } from './publish-update.ts';

const PROTOCOL_HEADERS = {
  'expo-protocol-version': '1',
  'expo-sfv-version': '0',
  'cache-control': 'private, max-age=0',
};

const requestHeadersSchema = object({
  'expo-protocol-version': createEnumField(['1']),
  'expo-platform': createEnumField(PHONE_PLATFORMS),
  'expo-runtime-version': string().required(),
  'expo-current-update-id': string().lowercase(),
  'expo-embedded-update-id': string().lowercase(),
});

function sendUpdate(reply: FastifyReply, { kind, body, signature }: AppUpdate): FastifyReply {
  const form = new FormData();
  form.append(kind, body, {
    contentType: 'application/json; charset=utf-8',
    header: { 'expo-signature': `sig="${signature}", keyid="main"` },
  });
  return reply.type(`multipart/mixed; boundary=${form.getBoundary()}`).send(form.getBuffer());
}

/** Implements version 1 of the Expo Updates protocol. */
async function registerEndpoints(server: FastifyInstance, { db, config }: Services): Promise<void> {
  server.get(`${API_PREFIX}/updates/manifest`, async (request, reply) => {
    const headers = validateInput(requestHeadersSchema, request.headers);
    const target = {
      platform: headers['expo-platform'],
      runtimeVersion: headers['expo-runtime-version'],
    };
    const [update] = await listLatestUpdates(db, target, 1);
    const currentId = headers['expo-current-update-id'];
    const expectedId = update?.kind === 'manifest' ? update.id : headers['expo-embedded-update-id'];

    void reply.headers(PROTOCOL_HEADERS);
    if (!update || (currentId !== undefined && currentId === expectedId)) {
      return reply.status(204).send();
    }
    return sendUpdate(reply, update);
  });

  await server.register(fastifyStatic, {
    root: getAssetsDirectory(config),
    prefix: ASSETS_URL_PREFIX,
    decorateReply: false,
    // The directory does not exist until the first update is published.
    suppressWarning: true,
    immutable: true,
    maxAge: '1y',
  });
}

export const updatesFeature: Feature = { handlers: [], registerEndpoints };
