import type { Language } from '../support/createTranslator';
import { scene } from '../support/scene';
import { getStackUrls } from '../support/stackUrls';

interface Submission {
  id: string;
  title: string;
  version: number;
}

function getPageUrl(path: string, language: Language): string {
  return `${getStackUrls().apiUrl}${path}?lang=${language}`;
}

scene('open opportunity pages', async ({ page, app, language, capture }) => {
  const titlesByName = {
    image: 'Undergraduate Merit Scholarship',
    government: 'Youth Skills Stipend Programme',
    long: 'Fully Funded',
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await page.goto(getPageUrl(`/o/${await app.findOpportunityId(title)}`, language));
    await capture(`web-opportunity-${name}`);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await capture('web-opportunity-end');
});

scene('closed and updating opportunity pages', async ({ page, app, language, capture }) => {
  const { items } = await app.callApi<{ items: { opportunity: Submission }[] }>(
    'student',
    'GET',
    '/saved',
  );
  const titlesByName = { closed: 'Winter Merit Award', updating: 'UX Research Internship' };
  for (const [name, title] of Object.entries(titlesByName)) {
    const item = items.find(({ opportunity }) => opportunity.title === title);
    await page.goto(getPageUrl(`/o/${item?.opportunity.id}`, language));
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`web-opportunity-${name}`);
  }
});

scene('removed and unknown opportunity pages', async ({ page, app, language, capture }) => {
  const { id, version } = await app.callApi<Submission>('member', 'POST', '/opportunities', {
    category: 'job',
    title: 'Airport Ground Staff',
    description: 'Confirmed seats at the airport, with no test and no interview.',
    city: 'quetta',
    mode: 'onsite',
    deadline: new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10),
    contact: '0300-0000000',
  });
  await page.goto(getPageUrl(`/o/${id}`, language));
  await capture('web-opportunity-not-found');

  const moderationPath = `/moderation/opportunities/${id}`;
  await app.callApi('moderator', 'POST', `${moderationPath}/approve`, { version });
  await app.callApi('moderator', 'POST', `${moderationPath}/archive`, { reason: 'fake' });
  await page.reload();
  await capture('web-opportunity-removed');
});

scene('policy pages', async ({ page, language, capture }) => {
  for (const name of ['posting-rules', 'privacy', 'delete-account']) {
    await page.goto(getPageUrl(`/${name}`, language));
    await capture(`web-${name}`);
  }
});
