import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Alert, Platform } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { useRequiredContext } from '../use-required-context.ts';
import { Button } from './button.tsx';
import { Row } from './layout.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';

interface ConfirmOptions {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to true if they confirm. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

function showNativeAlert(request: ConfirmRequest, cancelLabel: string): void {
  Alert.alert(
    request.title,
    request.message,
    [
      { text: cancelLabel, style: 'cancel', onPress: () => request.resolve(false) },
      {
        text: request.confirmLabel,
        style: request.isDestructive ? 'destructive' : 'default',
        onPress: () => request.resolve(true),
      },
    ],
    { cancelable: true, onDismiss: () => request.resolve(false) },
  );
}

/** Phones use the system alert. `Alert` does nothing in a browser, which gets a sheet. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useCommonTexts();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        if (Platform.OS === 'web') {
          setRequest({ ...options, resolve });
        } else {
          showNativeAlert({ ...options, resolve }, t('cancel'));
        }
      }),
    [t],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => resolveRequest(false)}>
          <Text>{request.message}</Text>
          <Row align="stretch">
            <Button
              flex={1}
              variant="soft"
              tone="neutral"
              label={t('cancel')}
              onPress={() => resolveRequest(false)}
            />
            <Button
              flex={1}
              tone={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
          </Row>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
