import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { FakeServer } from '../../test/fake-server.ts';
import { renderProfileHook } from '../../test/render-profile-hook.tsx';
import { createSignedInPlatform } from '../../test/test-platform.ts';
import { useDraft } from './use-draft.ts';

function useNoteForm() {
  const draft = useDraft('note');
  const [initialValue] = useState(draft.value);
  return { draft, initialValue };
}

async function getInitialValueAfterRestart(changeDraft) {
  const platform = await createSignedInPlatform(new FakeServer());
  const firstLaunch = await renderProfileHook(platform, useNoteForm);
  await act(() => changeDraft(firstLaunch.result.current.draft));
  await firstLaunch.unmount();
  const secondLaunch = await renderProfileHook(platform, useNoteForm);
  return secondLaunch.result.current.initialValue;
}

test('a draft is available on the first render after a restart', async () => {
  const initialValue = await getInitialValueAfterRestart((draft) => draft.save({ text: 'Zlomky' }));

  expect(initialValue).toEqual({ text: 'Zlomky' });
});

test('a discarded draft does not return after a restart', async () => {
  const initialValue = await getInitialValueAfterRestart((draft) => {
    draft.save({ text: 'Zlomky' });
    draft.discard();
  });

  expect(initialValue).toBeUndefined();
});
