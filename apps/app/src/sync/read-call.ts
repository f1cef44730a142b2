import { buildRequest } from '@sis/contract/request';
import type { Route, Topic } from '@sis/contract/route';
import { useMemo } from 'react';

/** One GET request. */
export interface ReadCall {
  url: string;
  topics: Topic[];
  /** A hash of the output schema, so that a new build never reads a response of an older shape. */
  cacheVersion: string;
}

const cacheVersionsByRoute = new Map<Route, string>();

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % 2 ** 32;
  }
  return hash.toString(36);
}

function getCacheVersion(route: Route): string {
  const cacheVersion =
    cacheVersionsByRoute.get(route) ?? hashText(JSON.stringify(route.output.describe()));
  cacheVersionsByRoute.set(route, cacheVersion);
  return cacheVersion;
}

function createCallForUrl(route: Route, url: string): ReadCall {
  return { url, topics: [...route.topics], cacheVersion: getCacheVersion(route) };
}

export function createReadCall(route: Route, input: object): ReadCall {
  return createCallForUrl(route, buildRequest(route, input).url);
}

/** Returns a call that keeps its identity while `input` gives the same URL. */
export function useReadCall(route: Route, input: object | null): ReadCall | null {
  const url = input && buildRequest(route, input).url;
  return useMemo(() => (url ? createCallForUrl(route, url) : null), [route, url]);
}

export function getCacheKey({ cacheVersion, url }: ReadCall): string {
  return cacheVersion + url;
}
