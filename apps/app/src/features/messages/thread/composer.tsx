import { MAX_MESSAGE_LENGTH } from '@sis/contract/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { IconButton } from '../../../ui/button.tsx';
import { useControlStyles } from '../../../ui/field.tsx';
import { GROWING_INPUT_PROPS, GROWING_INPUT_STYLE } from '../../../ui/growing-input.ts';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, TOUCH_TARGET, useIsWideLayout, useTheme } from '../../../ui/theme.ts';
import { useMessageTexts } from '../texts.ts';
import { useMessageDraft } from '../unsent-messages.ts';

interface ComposerProps {
  conversationId: string;
  placeholder: string;
  onSend: (body: string) => void;
}

export function Composer({ conversationId, placeholder, onSend }: ComposerProps): ReactNode {
  const t = useMessageTexts();
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatters();
  const controlStyles = useControlStyles();
  const isDesktop = useIsWideLayout() && Platform.OS === 'web';
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useMessageDraft(conversationId);
  const body = draft.value?.trim() ?? '';
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;
  const canSend = body !== '' && !isTooLong;

  function sendDraft(): void {
    if (canSend) {
      onSend(body);
      draft.discard();
      inputRef.current?.focus();
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const {
      key,
      shiftKey,
      isComposing,
    }: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      sendDraft();
    }
  }

  return (
    <Stack gap={4}>
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('tooLong', {
            length: formatNumber(body.length),
            limit: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          {...GROWING_INPUT_PROPS}
          ref={inputRef}
          multiline
          autoFocus={isDesktop}
          aria-label={t('message')}
          placeholder={placeholder}
          placeholderTextColor={colors.mutedText}
          value={draft.value ?? ''}
          onChangeText={(text) => (text ? draft.save(text) : draft.discard())}
          onKeyPress={isDesktop ? handleKeyPress : undefined}
          style={[
            controlStyles.box,
            controlStyles.inputText,
            styles.input,
            GROWING_INPUT_STYLE,
            { outlineColor: tones.primary.foreground },
          ]}
        />
        <IconButton
          variant="solid"
          tone="primary"
          icon={SendHorizontal}
          label={t('send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 10,
    lineHeight: 22,
    borderRadius: TOUCH_TARGET / 2,
  },
  sendButton: { borderRadius: RADIUS.pill },
});
