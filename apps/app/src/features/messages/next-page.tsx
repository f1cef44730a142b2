import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { useMessageTexts } from './texts.ts';

/** Mounts `children`, which reads the next page, when the user asks for it. */
export function NextPage({ children }: { children: ReactNode }): ReactNode {
  const t = useMessageTexts();
  const [isShown, setIsShown] = useState(false);
  return isShown ? (
    children
  ) : (
    <Button variant="plain" label={t('showMore')} onPress={() => setIsShown(true)} />
  );
}
