import { type ComponentType, startTransition, useEffect, useState } from 'react';
import { LoadingState } from '../ui/loading-state.tsx';
import { LoadingScreen } from './loading-screen.tsx';

/**
 * Returns a component that downloads its code when it is first mounted. Unlike `React.lazy`, it does
 * not keep `Fallback` on screen for at least 300 ms, and it repeats a failed download on a remount.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  Fallback: ComponentType = LoadingState,
): ComponentType<Props> {
  let importedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props) {
    const [{ Component, error }, setResult] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: importedComponent });

    useEffect(() => {
      if (Component) {
        return;
      }
      importComponent().then(
        (component) => {
          importedComponent = component;
          startTransition(() => setResult({ Component: component }));
        },
        (importError) => setResult({ error: importError }),
      );
    }, [Component]);

    if (error) {
      throw error;
    }
    return Component ? <Component {...props} /> : <Fallback />;
  };
}

export function createLazyScreen(importScreen: () => Promise<ComponentType>): ComponentType {
  return createLazyComponent(importScreen, LoadingScreen);
}
