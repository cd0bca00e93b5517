import { waitFor } from '@testing-library/react-native';

import { useOpportunityCache } from '@/offline/opportunityCache';

/** Resolves once every opportunity in the server's manifest is in the phone's cache. */
export async function waitForSync() {
  await waitFor(() => {
    const { manifest, entries, syncedAt } = useOpportunityCache.getState();
    expect(syncedAt).not.toBeNull();
    expect(manifest.items.filter(({ id }) => !entries.has(id))).toEqual([]);
  });
}
