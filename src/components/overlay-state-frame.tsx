import type { ReactNode } from 'react';

import { ScreenHeader } from './screen-header';
import { ScrollScreen } from './scroll-screen';

/**
 * The `Frame` of a `QueryView` whose content sets an overlay header. It also clears that header's
 * title and actions when another device deletes the record.
 */
export function OverlayStateFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <ScreenHeader variant="overlay" title="" />
      <ScrollScreen>{children}</ScrollScreen>
    </>
  );
}
