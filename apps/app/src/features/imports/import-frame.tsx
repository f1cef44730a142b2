import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { getErrorMessage } from '../../i18n/error-texts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { LoadingState } from '../../ui/loading-state.tsx';
import { Text } from '../../ui/text.tsx';
import { DISABLED_OPACITY } from '../../ui/theme.ts';
import { useImportTexts } from './texts.ts';
import { type ImportKind, StartImportButton } from './upload-button.tsx';
import type { ImportState } from './use-import.ts';
import { useNoticeFormatter } from './use-notice-formatter.ts';

interface FileCardProps {
  kind: ImportKind;
  name: string | undefined;
  description?: string;
  /** Further buttons. */
  children?: ReactNode;
}

export function FileCard({ kind, name, description, children }: FileCardProps): ReactNode {
  const t = useImportTexts();
  return (
    <Card>
      <Row wrap gap={12}>
        <IconTile icon={FileText} />
        <Stack gap={0} style={styles.fileName}>
          <Text variant="strong">{name || t('file')}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          )}
        </Stack>
        {children}
        <StartImportButton kind={kind} label={t('otherFile')} />
      </Row>
    </Card>
  );
}

function NextSteps({ kind }: { kind: ImportKind }): ReactNode {
  const t = useImportTexts();
  const { navigate } = useNavigator();
  return (
    <Row wrap>
      <StartImportButton kind="people" label={t('peopleUpload')} />
      {kind === 'people' ? (
        <Button
          label={t('openInvitations')}
          style={styles.nextStep}
          onPress={() => navigate('Admin', { section: 'invitations' })}
        />
      ) : (
        <Button
          variant="soft"
          label={t('openTimetable')}
          style={styles.nextStep}
          onPress={() => navigate('Timetable')}
        />
      )}
    </Row>
  );
}

/** Shows why the import cannot run beside its button, where it stays in view while options change. */
function ConfirmBar({
  state,
  totals,
}: Pick<ImportFrameProps<unknown>, 'state' | 'totals'>): ReactNode {
  const t = useImportTexts();
  const common = useCommonTexts();
  const formatNotice = useNoticeFormatter();
  const { preview, previewError, isCurrent } = state;
  if (previewError) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(previewError)}
        action={
          <Button
            variant="card"
            tone="danger"
            label={common('retry')}
            onPress={state.retryPreview}
          />
        }
      />
    );
  }
  if (preview?.refusal) {
    return <Banner tone="danger" title={t('refused')} message={formatNotice(preview.refusal)} />;
  }
  const totalsText = Object.entries(totals)
    .flatMap(([label, count]) => (count ? `${label}: ${count}` : []))
    .join(' · ');
  return (
    <Row wrap>
      <Text variant="label" color="muted" style={styles.totals}>
        {totalsText}
      </Text>
      <Button
        label={t(preview ? 'confirm' : 'reading')}
        disabled={!isCurrent}
        isBusy={state.isImporting}
        style={styles.confirmButton}
        onPress={state.confirmImport}
      />
    </Row>
  );
}

interface ImportFrameProps<Summary> {
  kind: ImportKind;
  state: ImportState<Summary>;
  fileCard: ReactNode;
  /** The main counts by label. They stay beside the button, because on a phone the preview is out of view. */
  totals: Record<string, number | undefined>;
  renderSummary: (summary: Summary) => ReactNode;
  /** The options of the import. */
  children: ReactNode;
}

/** An import's options beside their preview and, once it is confirmed, its result. */
export function ImportFrame<Summary extends { schoolYearName: string }>({
  kind,
  state,
  fileCard,
  totals,
  renderSummary,
  children,
}: ImportFrameProps<Summary>): ReactNode {
  const t = useImportTexts();
  const { preview, result } = state;
  if (result) {
    return (
      <Screen key="result" title={t(`${kind}Title`)}>
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('done')}
          message={t('doneMessage', { name: result.schoolYearName })}
        />
        <NextSteps kind={kind} />
        <Section title={t('result')}>{renderSummary(result)}</Section>
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`${kind}Title`)}
      width="wide"
      footer={
        <Stack flex={1}>
          <ConfirmBar state={state} totals={totals} />
        </Stack>
      }
    >
      {fileCard}
      {!preview && !state.previewError && <LoadingState />}
      <Row wrap gap={16} align="flex-start">
        <Stack style={styles.column}>{children}</Stack>
        <Stack style={[styles.column, !state.isCurrent && styles.outdated]}>
          {preview?.summary && (
            <Section title={`${t('preview')} · ${preview.summary.schoolYearName}`}>
              {renderSummary(preview.summary)}
            </Section>
          )}
        </Stack>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fileName: { flexGrow: 100, flexShrink: 1, flexBasis: 220 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
  nextStep: { flexGrow: 1 },
  outdated: { opacity: DISABLED_OPACITY },
  totals: { flexGrow: 100, flexShrink: 1, flexBasis: 300 },
  confirmButton: { flexGrow: 1, flexBasis: 240 },
});
