import type { Input, Output, Route } from '@sis/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../access/actor.ts';
import type { Services } from '../services.ts';
import type { AccessClaims } from './access-token.ts';
import type { Download } from './file-transfer.ts';

/** `db` is the anonymous handle and no transaction is open. */
export interface PublicContext extends Services {
  now: Date;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface AccountContext extends PublicContext {
  session: AccessClaims;
}

/** `db` is scoped to `actor` and, except for GET and uploads, in a transaction. */
export interface ActorContext extends AccountContext {
  actor: Actor;
  /** When the user made the change: `now` minus the time that the command waited on the device. */
  madeAt: Date;
}

type ContextFor<R extends Route> = R['access'] extends 'public'
  ? PublicContext
  : R['access'] extends 'account'
    ? AccountContext
    : ActorContext;

type ResultFor<R extends Route> = R extends { transfer: 'download' } ? Download : Output<R>;

export interface RouteHandler {
  route: Route;
  handle: (
    input: unknown,
    context: PublicContext | AccountContext | ActorContext,
  ) => Promise<object>;
}

export function defineHandler<R extends Route>(
  route: R,
  handle: (input: Input<R>, context: ContextFor<R>) => Promise<NoInfer<ResultFor<R>>>,
): RouteHandler {
  return { route, handle: handle as RouteHandler['handle'] };
}
