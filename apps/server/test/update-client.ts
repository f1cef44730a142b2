import { verify } from 'node:crypto';
import { simpleParser } from 'mailparser';

/** Asks for an update as expo-updates does. Returns null for "no update". */
export async function fetchUpdate({ fastify }, publicKey, headers = {}) {
  const response = await fastify.inject({
    url: '/api/updates/manifest',
    headers: {
      accept: 'multipart/mixed',
      'expo-protocol-version': '1',
      'expo-platform': 'android',
      'expo-runtime-version': '1',
      'expo-expect-signature': 'sig, keyid="main", alg="rsa-v1_5-sha256"',
      ...headers,
    },
  });
  if (response.headers['expo-protocol-version'] !== '1') {
    throw new Error(`Response ${response.statusCode} lacks the expo-protocol-version header`);
  }
  if (response.statusCode === 204) {
    return null;
  }

  // A multipart/mixed body is a MIME message, so a mail parser reads it independently.
  const message = await simpleParser(
    `content-type: ${response.headers['content-type']}\r\n\r\n${response.body}`,
  );
  const [part] = message.attachments;
  const [, signature] = /^sig="(.+)", keyid="main"$/.exec(part.headers.get('expo-signature'));
  return {
    partName: part.headers.get('content-disposition').params.name,
    body: JSON.parse(part.content),
    isSignatureValid: verify('sha256', part.content, publicKey, Buffer.from(signature, 'base64')),
  };
}
