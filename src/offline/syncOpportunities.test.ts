import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { client } from '@/api/generated/client.gen';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { failRequests, getFakeServer } from '@tests/support/network';
import { createTestServices } from '@tests/support/prepareLaunch';

import { loadOpportunityCache, saveOpportunityHead, useOpportunityCache } from './opportunityCache';
import { getEntryKey } from './opportunityStorage';
import { startDataLayer } from './startDataLayer';
import { startOpportunitySync } from './syncOpportunities';

const LONG_URDU_TEXT = { description: 'ب'.repeat(5000) };
let dataLayer;

const getEtag = (items) => createHash('sha1').update(JSON.stringify(items)).digest('hex');
const listIds = (opportunities) => opportunities.map(({ id }) => id).sort();
const listCachedIds = () => [...useOpportunityCache.getState().entries.keys()].sort();

async function launchDataLayer() {
  dataLayer?.stop();
  const { apiUrl, tokenStorage } = createTestServices();
  dataLayer = startDataLayer(apiUrl, tokenStorage);
  // The fake server sends no response headers.
  client.instance.interceptors.response.use((response) => {
    if (response.data?.items) response.headers.etag = getEtag(response.data.items);
    return response;
  });
  await dataLayer.restoration;
}

async function restartAndLoad() {
  await launchDataLayer();
  await loadOpportunityCache();
}

async function serveOpportunities(count, overrides = {}) {
  const opportunities = Array.from({ length: count }, () => buildOpportunity(overrides));
  const manifestRoute = defineRoute('GET', '/sync/manifest', ({ headers }) => {
    const items = opportunities.map(({ id, revision }) => ({ id, revision }));
    if (headers['if-none-match'] === getEtag(items)) throw new FakeHttpError(304, 'not_modified');
    return { items };
  });
  getFakeServer().addRoutes([...createOpportunityRoutes(opportunities), manifestRoute]);
  await launchDataLayer();
  return opportunities;
}

async function runSync() {
  const { requests } = getFakeServer();
  const firstIndex = requests.length;
  const { manifestResult, completion } = startOpportunitySync();
  await completion;
  const syncRequests = requests.slice(firstIndex).filter(({ method }) => method === 'GET');
  return {
    manifestResult: await manifestResult,
    requestCount: syncRequests.length,
    requestedIds: syncRequests.flatMap(({ query }) => query.id ?? []),
  };
}

afterEach(() => dataLayer.stop());

test('downloads newest first in batches of 50', async () => {
  const opportunities = await serveOpportunities(120);

  expect(await runSync()).toMatchObject({
    requestCount: 4,
    requestedIds: opportunities.map(({ id }) => id),
  });
});

test('costs one 304 when nothing changed, also after a restart', async () => {
  await serveOpportunities(3);
  await runSync();
  await launchDataLayer();

  expect(await runSync()).toMatchObject({ manifestResult: 'unchanged', requestCount: 1 });
});

test('downloads only the opportunity whose revision changed', async () => {
  const opportunities = await serveOpportunities(3);
  await runSync();
  opportunities[1].revision += 1;

  expect(await runSync()).toMatchObject({ requestCount: 2, requestedIds: [opportunities[1].id] });
});

test('resumes after an interruption without repeating stored batches', async () => {
  const opportunities = await serveOpportunities(60);
  const restoreRequests = failRequests((url) => url.search.includes(opportunities[59].id));
  await runSync();
  restoreRequests();
  await launchDataLayer();

  expect((await runSync()).requestedIds.sort()).toEqual(listIds(opportunities.slice(50)));
});

test('deletes an opportunity that is no longer listed from the entries and the head', async () => {
  const opportunities = await serveOpportunities(2);
  await runSync();
  await saveOpportunityHead(opportunities);
  opportunities.shift();

  await runSync();
  await restartAndLoad();

  const expectedIds = listIds(opportunities);
  expect([listCachedIds(), listIds(useOpportunityCache.getState().head)]).toEqual([
    expectedIds,
    expectedIds,
  ]);
});

test('finishes when a listed opportunity closes before it is downloaded', async () => {
  const opportunities = await serveOpportunities(2);
  opportunities[0].availability = 'closed';

  expect((await runSync()).requestCount).toBe(2);
});

describe('with 500 opportunities of 5,000 Urdu characters', () => {
  let opportunities;

  beforeEach(async () => {
    opportunities = await serveOpportunities(500, LONG_URDU_TEXT);
    await runSync();
    await restartAndLoad();
  });

  test('stores about 4 MB in small values', async () => {
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCounts = pairs.map(([key, value]) => Buffer.byteLength(key + value));

    expect(Math.max(...byteCounts)).toBeLessThan(50_000);
    expect(byteCounts.reduce((total, count) => total + count) / 1e6).toBeCloseTo(4, 1);
  });

  test('drops the oldest', () => {
    expect(listCachedIds()).toEqual(listIds(opportunities.slice(0, listCachedIds().length)));
  });

  test('does not download dropped opportunities again', async () => {
    opportunities.pop();
    opportunities.unshift(buildOpportunity(LONG_URDU_TEXT));

    expect((await runSync()).requestedIds).toEqual([opportunities[0].id]);
  });

  test('downloads dropped opportunities once they fit', async () => {
    opportunities.splice(0, 200);

    await runSync();

    expect(listCachedIds()).toEqual(listIds(opportunities));
  });

  test('reads no entry before the first paint', async () => {
    jest.mocked(AsyncStorage.multiGet).mockClear();

    await launchDataLayer();

    const readKeys = jest.mocked(AsyncStorage.multiGet).mock.calls.flatMap(([keys]) => keys);
    expect(readKeys.sort()).toEqual([
      'opportunities:v1:head',
      'opportunities:v1:syncedAt',
      'session:userId',
    ]);
  });
});

test.each(['{"id":', '{"id":1}', 'null'])('discards only the corrupt entry %s', async (json) => {
  const [corrupt, ...others] = await serveOpportunities(3);
  await runSync();
  await AsyncStorage.setItem(getEntryKey(corrupt.id), json);

  await restartAndLoad();

  expect(listCachedIds()).toEqual(listIds(others));
});

test('downloads a discarded entry again although the manifest is unchanged', async () => {
  const [corrupt] = await serveOpportunities(3);
  await runSync();
  await AsyncStorage.setItem(getEntryKey(corrupt.id), '{');
  await launchDataLayer();

  expect((await runSync()).requestedIds).toEqual([corrupt.id]);
});

test('keeps the entries when the stored manifest is corrupt', async () => {
  await serveOpportunities(3);
  await runSync();
  await AsyncStorage.setItem('opportunities:v1:manifest', '{');
  await launchDataLayer();

  expect((await runSync()).requestedIds).toEqual([]);
});

test('deletes the values of another cache version', async () => {
  await AsyncStorage.setItem('opportunities:v0:head', '[]');

  await restartAndLoad();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
