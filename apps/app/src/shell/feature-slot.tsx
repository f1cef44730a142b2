import { memo, type ReactNode } from 'react';
import { type AppFeature, useFeatures } from './feature.ts';

type SlotName = Exclude<keyof AppFeature, 'screens'>;

/** Renders the component `name` of every feature that has one. */
export const FeatureSlot = memo(function FeatureSlot({ name }: { name: SlotName }): ReactNode {
  return useFeatures().map((feature, index) => {
    const Component = feature[name];
    return Component && <Component key={index} />;
  });
});
