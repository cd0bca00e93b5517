import { useEffect, type ReactElement } from 'react';

import { FeedHeader } from '@/components/feed/FeedHeader';
import { FeedList } from '@/components/feed/FeedList';
import { Screen } from '@/components/ui';
import { loadFilters, updateFilters, useAreFiltersLoaded, useFiltersStore } from '@/stores/filters';

export default function FeedScreen(): ReactElement {
  const filters = useFiltersStore();
  const areFiltersLoaded = useAreFiltersLoaded();
  useEffect(() => loadFilters(), []);

  return (
    <Screen header={<FeedHeader filters={filters} onChange={updateFilters} />}>
      {areFiltersLoaded && <FeedList filters={filters} />}
    </Screen>
  );
}
