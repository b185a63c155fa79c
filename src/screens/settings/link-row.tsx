import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import type { IconName } from '@/constants/icons';
import type { Category } from '@/constants/theme';

export interface RowIconProps {
  icon: IconName;
  /** Gives the icon its background colour. */
  category: Category;
}

export function RowIcon(props: RowIconProps): ReactNode {
  return <CategoryIcon {...props} size={34} />;
}

interface LinkRowProps extends RowIconProps {
  title: string;
  subtitle?: string;
  href: Href;
}

/** A row of Settings that opens another screen. */
export function LinkRow({ title, subtitle, href, ...iconProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      leading={<RowIcon {...iconProps} />}
      title={title}
      subtitle={subtitle}
      onPress={() => router.push(href)}
    />
  );
}
