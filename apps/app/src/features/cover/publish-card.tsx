import type { ErrorBody } from '@sis/contract/errors';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDateParams } from '../../i18n/date-params.ts';
import { getErrorMessage } from '../../i18n/error-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import type { DraftItem } from './plan.ts';
import { useCoverTexts } from './texts.ts';

interface PublishCardProps {
  draft: DraftItem[];
  isPublishing: boolean;
  onPublish: () => Promise<unknown>;
  onClear: () => void;
}

export function PublishCard({
  draft,
  isPublishing,
  onPublish,
  onClear,
}: PublishCardProps): ReactNode {
  const t = useCoverTexts();
  const { formatDate } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const [failure, setFailure] = useState<{ draft: DraftItem[]; message: string } | null>(null);
  const dates = [...new Set(draft.map(({ lesson }) => lesson.date))].sort();

  async function publishDraft(): Promise<void> {
    try {
      await onPublish();
      onClear();
      showToast(t('publishSucceeded'));
    } catch (error) {
      const { code, params = {} } = error as Partial<ErrorBody>;
      setFailure({
        draft,
        message: getErrorMessage({ code, params: formatDateParams(params, formatDate) }),
      });
    }
  }

  function confirmDiscard(): Promise<void> {
    return runConfirmedAction({
      label: t('discard'),
      message: t('discardMessage'),
      isDestructive: true,
      run: onClear,
    });
  }

  return (
    <Card>
      {failure?.draft === draft && (
        <Banner tone="danger" title={t('publishFailed')} message={failure.message} />
      )}
      <Row wrap gap={12} justify="flex-end">
        <Stack gap={2} style={styles.summary}>
          <Text variant="strong">{t('draftCount', { count: draft.length })}</Text>
          <Text variant="caption" color="muted">
            {joinParts(
              dates.map((date) => formatDate(date, 'shortWeekdayDate')).join(', '),
              t('publishHint'),
            )}
          </Text>
        </Stack>
        <Row>
          <Button
            variant="plain"
            label={t('discard')}
            disabled={isPublishing}
            onPress={confirmDiscard}
          />
          <Button icon={Send} label={t('publish')} isBusy={isPublishing} onPress={publishDraft} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: 240 } });
