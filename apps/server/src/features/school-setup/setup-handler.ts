import { type Input, type Output, ROLES, type Route } from '@sis/contract/route';
import { lockSchool } from '../../db/lock-school.ts';
import type { ActorContext, RouteHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';

/**
 * Defines a write to the school's structure. It takes the lock that imports take, so its checks
 * hold until it commits, and it refreshes the route's topics on every open screen of the school.
 */
export function defineSetupHandler<R extends Route & { access: readonly ['admin'] }>(
  route: R,
  write: (input: Input<R>, context: ActorContext) => Promise<NoInfer<Output<R>>>,
): RouteHandler {
  async function handleWrite(input: Input<R>, context: ActorContext): Promise<object> {
    await lockSchool(context.db);
    const output = await write(input, context);
    await publishRefetchHint(context, route.topics, { roles: ROLES });
    return output;
  }
  return { route, handle: handleWrite as RouteHandler['handle'] };
}
