import { type ReactNode, useMemo } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Text } from './text.tsx';
import { showErrorToast } from './toast.tsx';
import { splitLinks } from './split-links.ts';

function getLinkProps(url: string): object {
  // react-native-web renders `href` as an anchor, which the keyboard and context menu can use.
  return Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(url).catch(showErrorToast) };
}

/** A user's text, in which web and e-mail addresses are links. */
export function LinkedText({
  body,
  isOnSolid = false,
}: {
  body: string;
  isOnSolid?: boolean;
}): ReactNode {
  const parts = useMemo(() => splitLinks(body), [body]);
  return (
    <Text selectable color={isOnSolid ? 'onSolid' : 'default'}>
      {parts.map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={isOnSolid ? 'onSolid' : 'primary'}
            style={styles.link}
            {...getLinkProps(url)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
