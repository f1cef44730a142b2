import X from 'lucide-react-native/icons/x';
import { type ReactNode, type RefObject, useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  type TextInputInstance,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { IconButton } from './button.tsx';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { defineStyles, useIsWideLayout } from './theme.ts';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Gets the focus once the sheet is open. `autoFocus` would lose it to a sheet underneath. */
  initialFocusRef?: RefObject<TextInputInstance | null>;
}

/**
 * A bottom sheet on phones and a dialog in the wide layout. It is open while it is mounted. Render
 * a second sheet inside the first: iOS cannot present two sibling modals.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  toolbar,
  footer,
  initialFocusRef,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const t = useCommonTexts();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (isShown) {
      initialFocusRef?.current?.focus();
    }
  }, [initialFocusRef, isShown]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isWideLayout && styles.wideBackdrop]}
      >
        <View
          style={[
            styles.panel,
            isWideLayout && styles.widePanel,
            { marginTop: insets.top + 24, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Stack flex={1} gap={0}>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              )}
            </Stack>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
        {/* After the panel, because a browser's modal focuses its first focusable element. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  wideBackdrop: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    zIndex: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  widePanel: { width: 480, maxHeight: '85%', borderRadius: 20 },
  header: { paddingLeft: 16, paddingRight: 8, paddingTop: 12, paddingBottom: 4 },
  toolbar: { paddingHorizontal: 16, paddingBottom: 8, gap: 8 },
  content: { padding: 16, paddingTop: 4, gap: 12 },
  footer: { padding: 16, paddingTop: 8, gap: 8 },
}));
