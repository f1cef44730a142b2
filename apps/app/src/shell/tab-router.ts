import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';

type TabState = TabNavigationState<ParamListBase>;

const FORWARD_ACTION_TYPES = ['NAVIGATE', 'SET_PARAMS'];

function getSection({ routes, index }: TabState): string | undefined {
  const params: { section?: string } | undefined = routes[index]?.params;
  return params?.section;
}

/**
 * Extends the tab router: a change of the open tab's `section` parameter adds a history entry, as a
 * change of tab does, so that Back returns to the previous section.
 */
export function addSectionHistory<Action extends NavigationAction>(
  router: Router<TabState, Action>,
): Partial<Router<TabState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (nextState?.stale !== false || !FORWARD_ACTION_TYPES.includes(action.type)) {
        return nextState;
      }
      const isSectionChange =
        nextState.index === state.index && getSection(nextState) !== getSection(state);
      return isSectionChange
        ? { ...nextState, history: [...state.history, ...nextState.history.slice(-1)] }
        : nextState;
    },
  };
}
