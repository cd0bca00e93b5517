import { scene } from '../support/scene';

scene('not found', async ({ page, app, t, capture }) => {
  await app.open('/no-such-screen');
  await page.getByText(t('notFound.title')).waitFor();
  await capture('not-found');
});
