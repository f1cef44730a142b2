import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { Card } from '../../ui/card.tsx';
import { type IconComponent, IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useImportTexts } from './texts.ts';
import { type ImportKind, StartImportButton } from './upload-button.tsx';

function ImportCard({ kind, icon }: { kind: ImportKind; icon: IconComponent }): ReactNode {
  const t = useImportTexts();
  return (
    <Card style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
      <Row gap={12}>
        <IconTile icon={icon} size={44} />
        <Stack flex={1} gap={0}>
          <Text role="heading" aria-level={2} variant="heading">
            {t(kind)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`${kind}Formats`)}
          </Text>
        </Stack>
      </Row>
      <Text style={{ flexGrow: 1 }}>{t(`${kind}Description`)}</Text>
      <StartImportButton kind={kind} variant="solid" label={t(`${kind}Upload`)} />
    </Card>
  );
}

export function ImportSection(): ReactNode {
  const t = useImportTexts();
  return (
    <>
      <Row wrap gap={12} align="stretch">
        <ImportCard kind="timetable" icon={CalendarDays} />
        <ImportCard kind="people" icon={Users} />
      </Row>
      <Banner message={t('previewHint')} />
    </>
  );
}
