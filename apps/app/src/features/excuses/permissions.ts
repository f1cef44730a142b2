import { isAdult } from '@sis/rules/excuses';
import { useProfile } from '../../shell/profile-context.ts';
import { useToday } from '../../shell/school-time.ts';

export function useIsAdultStudent(): boolean {
  const { user, selectedStudent } = useProfile();
  const today = useToday();
  return user.role === 'student' && isAdult(selectedStudent?.birthDate ?? null, today);
}

export function useCanSubmitExcuse(): boolean {
  const { user } = useProfile();
  return useIsAdultStudent() || user.role === 'parent';
}
