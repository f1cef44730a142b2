import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { type ScreenParams, useNavigator } from '../../shell/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { useCanSubmitExcuse } from './permissions.ts';
import { useExcuseTexts } from './texts.ts';

/** Renders nothing for a student who is a minor. */
export function NewExcuseButton({ flex }: { flex?: number }): ReactNode {
  const t = useExcuseTexts();
  const { navigate } = useNavigator();
  const canSubmit = useCanSubmitExcuse();
  return (
    canSubmit && (
      <Button
        flex={flex}
        icon={FilePen}
        label={t('excuseAbsence')}
        onPress={() => navigate('NewExcuse')}
      />
    )
  );
}

export function PaperExcuseButton({
  flex,
  ...params
}: NonNullable<ScreenParams['PaperExcuse']> & { flex?: number }): ReactNode {
  const t = useExcuseTexts();
  const { navigate } = useNavigator();
  return (
    <Button
      flex={flex}
      variant="soft"
      icon={FilePen}
      label={t('recordPaper')}
      onPress={() => navigate('PaperExcuse', params)}
    />
  );
}
