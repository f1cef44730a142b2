import type { Profile, ProfileStudent } from '@sis/contract/profile';
import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context.ts';

export interface ProfileContextValue extends Profile {
  /** The child that a parent has selected, or the student themselves. Undefined for staff. */
  selectedStudent: ProfileStudent | undefined;
  selectStudent: (studentId: string) => void;
}

export const ProfileContext = createContext<ProfileContextValue | null>(null);

export function useProfile(): ProfileContextValue {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
