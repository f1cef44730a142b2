import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { defineStyles, RADIUS } from './theme.ts';

interface ScrollPositionProps {
  offset: Animated.Value;
  viewportWidth: number;
  contentWidth: number;
}

/** Shows that content continues sideways. A phone's own scroll bar appears only while it scrolls. */
export function ScrollPosition({
  offset,
  viewportWidth,
  contentWidth,
}: ScrollPositionProps): ReactNode {
  const styles = useStyles();
  if (Math.round(contentWidth) <= Math.round(viewportWidth)) {
    return null;
  }
  const visibleFraction = viewportWidth / contentWidth;
  const thumbStyle = {
    width: viewportWidth * visibleFraction,
    transform: [{ translateX: Animated.multiply(offset, visibleFraction) }],
  };
  return (
    <View style={[styles.track, { width: viewportWidth }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  track: { backgroundColor: colors.track },
  thumb: { height: 3, borderRadius: RADIUS.pill, backgroundColor: tones.primary.foreground },
}));
