import { API_PREFIX, hasJsonBody, type Route } from './route.ts';

export interface HttpRequest {
  method: Route['method'];
  /** Absolute path with the query string. */
  url: string;
  body?: Record<string, unknown>;
}

/** Splits a route's input into its path, query string and body. Query values must be scalars. */
export function buildRequest(
  route: Pick<Route, 'method' | 'path' | 'transfer'>,
  input: object,
): HttpRequest {
  const fields: Record<string, unknown> = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const segment = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return segment;
  });
  if (hasJsonBody(route)) {
    return { method: route.method, url: API_PREFIX + path, body: fields };
  }
  const queryString = Object.keys(fields)
    .filter((name) => fields[name] !== undefined && fields[name] !== null)
    .sort()
    .map((name) => `${name}=${encodeURIComponent(String(fields[name]))}`)
    .join('&');
  return { method: route.method, url: API_PREFIX + path + (queryString && `?${queryString}`) };
}
