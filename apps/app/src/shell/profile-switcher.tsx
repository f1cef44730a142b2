import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { useRoleTexts } from '../i18n/common-texts.ts';
import { useSession, useSessionState } from '../session/session-context.ts';
import { Avatar } from '../ui/avatar.tsx';
import { Icon } from '../ui/icon.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { OptionSheet } from '../ui/option-sheet.tsx';
import { Text } from '../ui/text.tsx';
import { TOUCH_TARGET } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { useProfile } from './profile-context.ts';
import { useShellTexts } from './texts.ts';

/** Shows who is signed in and, if their account has several profiles, switches between them. */
export function ProfileSwitcher(): ReactNode {
  const t = useShellTexts();
  const getRoleName = useRoleTexts();
  const { user } = useProfile();
  const session = useSession();
  const sessionState = useSessionState();
  const [isOpen, setIsOpen] = useState(false);
  const profiles = sessionState.status === 'signedIn' ? sessionState.profiles : [];
  const canSwitch = profiles.length > 1;

  const summary = (
    <Row gap={12} style={{ minHeight: TOUCH_TARGET }}>
      <Avatar name={user.displayName} />
      <Stack flex={1} gap={0}>
        <Text variant="strong">{user.displayName}</Text>
        <Text variant="caption" color="muted">
          {getRoleName(user.role)}
        </Text>
      </Stack>
      {canSwitch && <Icon icon={ChevronsUpDown} color="muted" size={18} />}
    </Row>
  );
  if (!canSwitch) {
    return summary;
  }

  function selectProfile(profileId: string): void {
    setIsOpen(false);
    void session.switchProfile(profileId);
  }

  const options = profiles.map(({ id, role, schoolName }) => ({
    value: id,
    label: getRoleName(role),
    hint: schoolName,
  }));
  return (
    <>
      <Touchable
        aria-label={`${t('switchProfile')}: ${user.displayName}`}
        onPress={() => setIsOpen(true)}
      >
        {summary}
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('switchProfile')}
          options={options}
          selectedValues={[user.id]}
          onSelect={selectProfile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
