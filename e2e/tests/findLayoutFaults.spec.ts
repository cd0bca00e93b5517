import { findLayoutFaults } from '../support/findLayoutFaults';
import { expect, test } from '../support/fixtures';

const cases = [
  [
    '<div style="width:40px"><p dir="ltr" style="width:max-content">Two words</p></div>',
    'text "Two words" overflows on the x axis',
  ],
  [
    '<div style="height:10px"><p dir="ltr" style="margin:0">Tall</p></div>',
    'text "Tall" overflows on the y axis',
  ],
  [
    '<p dir="ltr" style="width:40px;overflow:hidden;white-space:nowrap">Two words</p>',
    'text "Two words" is truncated',
  ],
  [
    '<p dir="ltr" style="width:40px;overflow-wrap:break-word">Scholarship</p>',
    'text "Scholarship" breaks inside "Scholarship"',
  ],
  [
    '<div role="button" aria-label="Save" style="width:44px;height:40px"></div>',
    'target "Save" is 44 x 40',
  ],
];

for (const [html, expectedFault] of cases) {
  test(`findLayoutFaults reports: ${expectedFault}`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);

    expect(await findLayoutFaults(page)).toEqual([expectedFault]);
  });
}
