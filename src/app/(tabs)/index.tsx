import { useEffect, useState, type ReactElement } from 'react';

import { FeedHeader, type FeedChip } from '@/components/feed/FeedHeader';
import { FeedList } from '@/components/feed/FeedList';
import { ForYouList } from '@/components/feed/ForYouList';
import { Screen } from '@/components/ui';
import { isCategory } from '@/constants/opportunities';
import { loadFilters, updateFilters, useAreFiltersLoaded, useFiltersStore } from '@/stores/filters';

export default function FeedScreen(): ReactElement {
  const filters = useFiltersStore();
  const areFiltersLoaded = useAreFiltersLoaded();
  // "For you" depends on the account, so it is not stored with the filters.
  const [isForYouChosen, setIsForYouChosen] = useState(false);
  const selectedChip = filters.category ?? (isForYouChosen ? 'forYou' : 'all');
  const List = selectedChip === 'forYou' ? ForYouList : FeedList;
  useEffect(() => loadFilters(), []);

  function selectChip(chip: FeedChip): void {
    setIsForYouChosen(chip === 'forYou');
    updateFilters({ category: isCategory(chip) ? chip : null });
  }

  return (
    <Screen
      header={
        <FeedHeader filters={filters} selectedChip={selectedChip} onSelectChip={selectChip} />
      }
    >
      {areFiltersLoaded && <List filters={filters} />}
    </Screen>
  );
}
