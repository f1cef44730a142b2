import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { Button } from './button.tsx';

/**
 * Mounts `children`, which reads the next page, when the user asks for it. Each page takes its
 * cursor from the current data of the one before, so a refetch leaves no gap and no duplicate.
 */
export function NextPage({ children }: { children: ReactNode }): ReactNode {
  const t = useCommonTexts();
  const [isShown, setIsShown] = useState(false);
  return isShown ? (
    children
  ) : (
    <Button variant="plain" label={t('showMore')} onPress={() => setIsShown(true)} />
  );
}
