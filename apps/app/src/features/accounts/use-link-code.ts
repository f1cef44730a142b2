import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform.ts';

function extractCode(url: string | null, screenPath: string): string {
  const [address = '', fragment = ''] = (url ?? '').split('#');
  return address.split(/[/?]/).includes(screenPath) ? fragment : '';
}

/**
 * Returns the fragment of the link that opened the screen at `screenPath`: undefined until it has
 * been read, and empty if the screen was opened without one.
 */
export function useLinkCode(screenPath: string): string | undefined {
  const { links } = usePlatform();
  const navigation = useNavigation();
  const [code, setCode] = useState<string>();

  useEffect(() => {
    const handleUrl = (url: string | null): void => setCode(extractCode(url, screenPath));
    void links.getCurrentUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, screenPath]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => links.dismissLink?.()),
    [links, navigation],
  );

  return code;
}
