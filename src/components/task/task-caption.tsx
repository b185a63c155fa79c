import type { ReactNode } from 'react';

import { Text } from '../text';

interface TaskCaptionProps {
  /** "2 days late", or "". */
  lateness: string;
  caption: string;
}

/** The subtitle of a task's row. */
export function TaskCaption({ lateness, caption }: TaskCaptionProps): ReactNode {
  if (lateness === '') return caption;
  return (
    <>
      <Text variant="captionStrong" color="danger">
        {lateness}
      </Text>
      {caption && ` · ${caption}`}
    </>
  );
}
