import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSessionState } from '../../session/session-context.ts';
import { useDocumentTitle } from '../../shell/screen-header.tsx';
import { Card } from '../../ui/card.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, useIsWideLayout } from '../../ui/theme.ts';
import { BrandMark, BrandPanel } from './brand.tsx';
import { LanguageChoice } from './language-choice.tsx';

interface AccountFrameProps {
  title: string;
  children: ReactNode;
  /** Secondary actions below the card. */
  footer: ReactNode;
}

/** The frame of the screens that work without a profile. */
export function AccountFrame(props: AccountFrameProps): ReactNode {
  useDocumentTitle(props.title);
  return <AccountLayout {...props} />;
}

/** The layout of `AccountFrame`, for use outside a navigator's screen. */
export function AccountLayout({ title, children, footer }: AccountFrameProps): ReactNode {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isSignedOut = useSessionState().status !== 'signedIn';

  return (
    <SafeAreaView style={styles.page}>
      {isWideLayout && isSignedOut && <BrandPanel />}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.main}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap={20} style={styles.column}>
            {!isWideLayout && <BrandMark />}
            <Card style={styles.card}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </Card>
            {footer}
            {isSignedOut && <LanguageChoice />}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: 16 },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: { padding: 20, gap: 16 },
}));
