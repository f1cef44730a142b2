import { declareRouteTests } from './route-suite.ts';

await declareRouteTests({
  includesRoute: ({ method }) => method === 'POST',
  minAcceptedShare: 0.5,
});
