import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TOUCH_TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface PagerProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onPrevious: () => void;
  onNext: () => void;
  onTitlePress?: () => void;
  /** Shown before the second arrow. */
  action?: ReactNode;
}

/** A day or a range of days between two arrows. */
export function Pager({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onPrevious,
  onNext,
  onTitlePress,
  action,
}: PagerProps): ReactNode {
  const titles = (
    <>
      <Text variant="strong" align="center" aria-live="polite">
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="muted" align="center">
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Row>
      <IconButton
        variant="card"
        icon={ChevronLeft}
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      {onTitlePress ? (
        <Touchable style={styles.titles} onPress={onTitlePress}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {action}
      <IconButton
        variant="card"
        icon={ChevronRight}
        label={nextLabel}
        disabled={!hasNext}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
