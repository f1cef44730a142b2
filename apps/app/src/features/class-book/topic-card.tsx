import { type ClassBookLesson, MAX_TOPIC_LENGTH } from '@sis/contract/class-book';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/join-parts.ts';
import { Card } from '../../ui/card.tsx';
import { GROWING_INPUT_PROPS, GROWING_INPUT_STYLE } from '../../ui/growing-input.ts';
import { Stack } from '../../ui/layout.tsx';
import { parseDecimal, TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { CONTROL_HEIGHT } from '../../ui/theme.ts';
import { useClassBookTexts } from './texts.ts';
import type { LessonEditor } from './use-lesson-editor.ts';

interface TopicCardProps {
  record: ClassBookLesson;
  editor: LessonEditor;
}

export function TopicCard({ record, editor }: TopicCardProps): ReactNode {
  const t = useClassBookTexts();
  const { draft, setDraft } = editor;
  const { topic = record.topic, number = record.number } = draft;
  return (
    <Card style={styles.fields}>
      <Stack flex={1}>
        <TextField
          {...GROWING_INPUT_PROPS}
          multiline
          // react-native-web does not read submitBehavior, which replaces this property on phones.
          blurOnSubmit
          label={t('topic')}
          placeholder={t('topicPlaceholder')}
          maxLength={MAX_TOPIC_LENGTH}
          enterKeyHint="done"
          value={topic}
          onChange={(text) => setDraft({ ...draft, topic: text.replaceAll('\n', ' ') })}
          onSubmitEditing={() => Keyboard.dismiss()}
          style={[styles.topic, GROWING_INPUT_STYLE]}
        />
      </Stack>
      <View style={styles.number}>
        <TextField
          label={t('lessonNumber')}
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
          value={String(number ?? '')}
          error={editor.numberError}
          onChange={(text) => setDraft({ ...draft, number: parseDecimal(text.replace(/\D/g, '')) })}
        />
      </View>
    </Card>
  );
}

export function ReadOnlyTopicCard({ record }: Pick<TopicCardProps, 'record'>): ReactNode {
  const t = useClassBookTexts();
  return (
    <Card style={styles.summary}>
      <Text variant="caption" color="muted">
        {joinParts(t('topic'), record.number !== null && `${t('lessonNumber')} ${record.number}`)}
      </Text>
      <Text>{record.topic || '—'}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', padding: 12, gap: 8 },
  topic: { minHeight: CONTROL_HEIGHT, lineHeight: 22 },
  number: { width: 80 },
  summary: { gap: 0, paddingVertical: 12 },
});
