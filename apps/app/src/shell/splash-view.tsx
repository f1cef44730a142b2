import School from 'lucide-react-native/icons/school';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { IconTile } from '../ui/icon.tsx';
import { Stack } from '../ui/layout.tsx';

export function SplashView(): ReactNode {
  const t = useCommonTexts();
  return (
    <Stack role="progressbar" aria-label={t('loading')} flex={1} align="center" justify="center">
      <IconTile icon={School} size={72} />
    </Stack>
  );
}
