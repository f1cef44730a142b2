import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { TOUCH_TARGET, useIsWideLayout } from '../../ui/theme.ts';

export function CardAction(props: ComponentProps<typeof Button>): ReactNode {
  return <Button {...props} variant="plain" style={styles.action} />;
}

/** The action in the title of a list. A phone shortens its `label` to "Add". */
export function AddAction({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const common = useCommonTexts();
  const visibleLabel = useIsWideLayout() ? label : common('add');
  return <CardAction icon={Plus} label={visibleLabel} aria-label={label} onPress={onPress} />;
}

export function EditAction({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  const label = useCommonTexts()('edit');
  return (
    <CardAction icon={Pencil} label={label} aria-label={`${label}: ${title}`} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ action: { minHeight: TOUCH_TARGET, paddingRight: 0 } });
