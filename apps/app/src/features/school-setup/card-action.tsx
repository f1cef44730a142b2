import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { TOUCH_TARGET, useIsWideLayout } from '../../ui/theme.ts';

/** The action in the title of a list. A phone shortens its `label` to "Add". */
export function AddAction({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const common = useCommonTexts();
  const visibleLabel = useIsWideLayout() ? label : common('add');
  return (
    <Button
      variant="plain"
      icon={Plus}
      label={visibleLabel}
      aria-label={label}
      style={styles.action}
      onPress={onPress}
    />
  );
}

export function EditAction({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  const label = useCommonTexts()('edit');
  return (
    <Button
      variant="plain"
      icon={Pencil}
      label={label}
      aria-label={`${label}: ${title}`}
      style={styles.action}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ action: { minHeight: TOUCH_TARGET, paddingRight: 0 } });
