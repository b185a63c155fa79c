import type { ReactNode } from 'react';

import { EggMark } from '@/components/egg-mark';
import { ScrollScreen } from '@/components/scroll-screen';

export function SignInScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EggMark />
    </ScrollScreen>
  );
}
