import { scene } from '../support/scene';

scene('detail with a poster', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open(`/o/${await app.findOpportunityId('Undergraduate Merit Scholarship')}`);
  const poster = page.getByRole('button', { name: t('opportunity:poster.open') });
  await poster.waitFor();
  await capture('detail');

  await poster.click();
  await capture('detail-poster');
  await page.getByRole('button', { name: t('opportunity:poster.zoomIn') }).click();
  await capture('detail-poster-zoomed');
  await page.getByRole('button', { name: t('actions.close') }).click();

  await page.getByText(t('opportunity:safety')).scrollIntoViewIfNeeded();
  await capture('detail-end');
});

for (const [name, title] of [
  ['government', 'Youth Skills Stipend Programme'],
  ['community', 'Spoken English Circle'],
  ['urdu-text', 'افسانہ نویسی کا مقابلہ'],
  ['long', 'Fully Funded Master'],
] as const) {
  scene(`detail: ${name}`, async ({ page, app, capture }) => {
    await app.open(`/o/${await app.findOpportunityId(title)}`);
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`detail-${name}`);
  });
}

for (const [availability, titleKey] of [
  ['closed', 'opportunity:notices.closed.title'],
  ['updating', 'opportunity:notices.updating.title'],
  ['removed', 'opportunity:removedState.title'],
] as const) {
  scene(`detail: ${availability}`, async ({ page, app, t, capture }) => {
    const id = await app.findOpportunityId('Lady Health Visitor');
    const opportunity = await app.callApi<object>(null, 'GET', `/opportunities/${id}`);
    await app.stallRoute(/^\/sync/);
    await app.stubRoute(`/opportunities/${id}`, { ...opportunity, availability });
    await app.open(`/o/${id}`);
    await page.getByText(t(titleKey)).waitFor();
    await capture(`detail-${availability}`);
  });
}

scene('detail without content', async ({ page, app, t, capture }) => {
  await app.stallRoute('/opportunities/unknown');
  await app.open('/o/unknown');
  await page.getByRole('progressbar').last().waitFor();
  await capture('detail-loading');

  await app.failRoute('/opportunities/unknown');
  await page.reload();
  await page.getByText(t('error.title')).waitFor();
  await capture('detail-error');

  await app.goOnline();
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByText(t('opportunity:notFound.title')).waitFor();
  await capture('detail-not-found');

  await app.goOffline();
  await page.reload();
  await page.getByText(t('offline:noData.title')).waitFor();
  await capture('detail-not-on-phone');
});
