import type { WorkStatus } from '@sis/contract/assignments';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import type { IconComponent } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/theme.ts';

export const STATUS_STYLES: Record<WorkStatus, { tone: Tone; icon: IconComponent }> = {
  due: { tone: 'neutral', icon: CircleDashed },
  overdue: { tone: 'danger', icon: CircleAlert },
  submitted: { tone: 'success', icon: Check },
  late: { tone: 'warning', icon: Clock },
};

export function getStatusTextKey(status: WorkStatus, requiresFile: boolean): WorkStatus | 'done' {
  return status === 'submitted' && !requiresFile ? 'done' : status;
}
