import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { PageSkeleton } from '../../components/PageSkeleton';
import { StatusSummary } from '../../components/StatusSummary';
import { SheetPage } from '../shared/SheetPage';

const ERROR_TEXTS = {
  options: {
    title: "Can't top up right now",
    message: 'No money has moved. Check your connection and try again.',
  },
  status: {
    title: "Can't check this top-up",
    message: "This doesn't affect any money you sent. Check your connection and try again.",
  },
};

interface QueryPlaceholderProps {
  title: string;
  /** What `query` fetches: the options for a new top-up, or the status of an existing one. */
  subject: keyof typeof ERROR_TEXTS;
  query: UseQueryResult;
}

/** The page for a query that has no data yet. Its error stays while a poll or retry runs. */
export function QueryPlaceholder({ title, subject, query }: QueryPlaceholderProps): ReactNode {
  if (!query.isFetchedAfterMount) {
    return (
      <SheetPage title={title}>
        <PageSkeleton label="Loading" />
      </SheetPage>
    );
  }

  return (
    <SheetPage
      title={title}
      footer={<Button label="Retry" busy={query.isFetching} onPress={() => void query.refetch()} />}
    >
      <StatusSummary status="neutral" icon="cloud-off" {...ERROR_TEXTS[subject]} />
    </SheetPage>
  );
}
