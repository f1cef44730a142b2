import type { ReactNode } from 'react';
import { type AppFeature, useFeatures } from './feature.ts';

/** Renders the component `name` of every feature that has one. */
export function FeatureSlot({ name }: { name: Exclude<keyof AppFeature, 'screens'> }): ReactNode {
  return useFeatures().map((feature, index) => {
    const Component = feature[name];
    return Component && <Component key={index} />;
  });
}
