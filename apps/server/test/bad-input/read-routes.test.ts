import { declareRouteTests } from './route-suite.ts';

await declareRouteTests({
  includesRoute: ({ method }) => method === 'GET',
  minAcceptedShare: 0.85,
});
