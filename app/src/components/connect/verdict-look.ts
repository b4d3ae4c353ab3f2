import type { IconName } from '@components/common/Icon';
import type { TestResult } from '@ecm/core/connect';
import type { Tone } from '@theme';

export const VERDICT_LOOK: Record<TestResult, { tone: Tone; icon: IconName }> = {
  reachable: { tone: 'success', icon: 'check-circle-outline' },
  unreachable: { tone: 'danger', icon: 'cloud-off-outline' },
  incompatible: { tone: 'gold', icon: 'alert-outline' },
};
