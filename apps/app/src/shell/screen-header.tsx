import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { usePlatform } from '../platform/platform.ts';
import { IconButton } from '../ui/button.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { FeatureSlot } from './feature-slot.tsx';
import { isTabName } from './tabs.ts';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A switcher, or up to two icon buttons. */
  headerRight?: ReactNode;
}

/** Names the browser tab and the history entry of the current screen. */
export function useDocumentTitle(title: string): void {
  const { setDocumentTitle } = usePlatform();
  // The `title` option of a screen would render its navigator again.
  useFocusEffect(useCallback(() => setDocumentTitle?.(title), [setDocumentTitle, title]));
}

export function ScreenHeader({ title, subtitle, headerRight }: ScreenHeaderProps): ReactNode {
  const t = useCommonTexts();
  const navigation = useNavigation();
  const isTab = isTabName(useRoute().name);
  useDocumentTitle(title);

  return (
    <Row gap={4} style={styles.header}>
      {!isTab && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <Stack
        gap={0}
        style={[styles.titles, isTab && !subtitle ? styles.fixedTitles : styles.flexibleTitles]}
      >
        <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row style={styles.actions}>{headerRight}</Row>
      {isTab && <FeatureSlot name="HeaderAction" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48 },
  titles: { paddingHorizontal: 4 },
  flexibleTitles: { flex: 1, minWidth: 160 },
  // A tab's name stays whole, and a long child's name beside it is shortened.
  fixedTitles: { maxWidth: '60%', marginRight: 'auto' },
  actions: { maxWidth: '55%', flexShrink: 1 },
});
