import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordQuery } from '@/hooks/use-record-query';

import { EmptyState } from './empty-state';
import { useCloseScreen } from './pane-context';
import { ScrollScreen } from './scroll-screen';
import { Skeleton } from './skeleton';

interface QueryViewProps<Data> {
  query: RecordQuery<Data>;
  /** Surrounds the loading, error and not-found states: a screen by default, or `StateSheet`. */
  Frame?: ComponentType<{ children: ReactNode }>;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders a query's result, or its loading, error or not-found (`null`) state. */
export function QueryView<Data>(props: QueryViewProps<Data>): ReactNode {
  const { query, Frame = ScrollScreen, children } = props;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  if (query.isError) {
    return (
      <Frame>
        <EmptyState
          icon="warning"
          title={t('common.errors.loadTitle')}
          hint={t('common.errors.loadHint')}
          action={{ label: t('common.actions.retry'), onPress: query.refetch }}
        />
      </Frame>
    );
  }
  if (query.data === undefined) {
    return (
      <Frame>
        <Skeleton />
      </Frame>
    );
  }
  if (query.data === null) {
    return (
      <Frame>
        <EmptyState
          icon="search"
          title={t('common.errors.notFoundTitle')}
          hint={t('common.errors.notFoundHint')}
          action={{ label: t('common.actions.back'), onPress: closeScreen }}
        />
      </Frame>
    );
  }
  return children(query.data);
}
