import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { useUpdateTexts } from './texts.ts';
import { useUpdateOffer } from './update-monitor.ts';

/** Offers a downloaded version until the user applies or postpones it. */
export function UpdateBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const t = useUpdateTexts();
  const styles = useStyles();
  const { updates } = usePlatform();
  const { isOffered, postponeUpdate } = useUpdateOffer();
  if (!isOffered) {
    return null;
  }
  return (
    <Row role="status" gap={0} style={[styles.banner, style]}>
      <Text variant="caption" color="primary" style={styles.message}>
        {t('ready')}
      </Text>
      <Button
        variant="plain"
        label={t('restartShort')}
        onPress={() => updates.applyUpdate().catch(showErrorToast)}
      />
      <IconButton icon={X} tone="primary" label={t('later')} onPress={postponeUpdate} />
    </Row>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  banner: { paddingLeft: 16, borderRadius: RADIUS.card, backgroundColor: tones.primary.background },
  message: { flex: 1, paddingVertical: 4 },
}));
