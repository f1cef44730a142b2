import { getProfile, type Profile } from '@sis/contract/profile';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useRoleTexts } from '../i18n/common-texts.ts';
import { getDeviceLanguage, i18n } from '../i18n/i18n.ts';
import { useSession, useSessionState } from '../session/session-context.ts';
import { useSignOut } from '../session/use-sign-out.ts';
import { QueryView } from '../sync/query-view.tsx';
import { usePreference } from '../sync/use-preference.ts';
import { useQuery } from '../sync/use-query.ts';
import { Button } from '../ui/button.tsx';
import { Stack } from '../ui/layout.tsx';
import { ProfileContext } from './profile-context.ts';
import { SplashView } from './splash-view.tsx';
import { useShellTexts } from './texts.ts';

function LoadedProfile({
  profile,
  children,
}: {
  profile: Profile;
  children: ReactNode;
}): ReactNode {
  const [selectedStudentId, selectStudent] = usePreference('selected-student');
  const language = profile.user.language ?? getDeviceLanguage() ?? profile.school.defaultLanguage;

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const value = useMemo(() => {
    const selectedStudent =
      profile.students.find(({ id }) => id === selectedStudentId) ?? profile.students[0];
    return { ...profile, selectedStudent, selectStudent };
  }, [profile, selectedStudentId, selectStudent]);

  return <ProfileContext value={value}>{children}</ProfileContext>;
}

/** Lets the user leave a profile that cannot load, such as one first opened offline. */
function OtherProfileButtons(): ReactNode {
  const t = useShellTexts();
  const getRoleName = useRoleTexts();
  const session = useSession();
  const state = useSessionState();
  if (state.status !== 'signedIn') {
    return null;
  }
  return state.profiles
    .filter(({ id }) => id !== state.profileId)
    .map(({ id, role, schoolName }) => (
      <Button
        key={id}
        variant="plain"
        label={`${t('switchProfile')}: ${getRoleName(role)} · ${schoolName}`}
        onPress={() => session.switchProfile(id)}
      />
    ));
}

/** Loads the profile and renders `children` once `useProfile` can answer. */
export function ProfileProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useShellTexts();
  const signOut = useSignOut();
  const query = useQuery(getProfile, {});
  if (query.data) {
    return <LoadedProfile profile={query.data}>{children}</LoadedProfile>;
  }
  if (!query.error) {
    return <SplashView />;
  }
  return (
    <Stack flex={1} align="center" justify="center">
      <QueryView query={query}>{() => null}</QueryView>
      <OtherProfileButtons />
      <Button variant="plain" label={t('signOut')} onPress={signOut} />
    </Stack>
  );
}
