import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('a pupil goes from grades to a shared, reordered shortlist', async ({ app, page }) => {
  await app.signInAs('pupil');
  await app.enterGrades({
    greek_language: '15,5',
    mathematics: '18',
    physics: '17.5',
    chemistry: '18',
  });
  await expect(app.getText('17.25')).toBeVisible();
  await app.goBack();
  for (const ministryCode of ['0231', '0333']) {
    await app.openProgramme(ministryCode);
    await app.getButton('Add to my shortlist').click();
    await app.goBack();
  }
  await app.openTab('Home');
  await app.getRow('My shortlist').click();
  await app.getRow('Move up: Πληροφορικής').click();

  const download = page.waitForEvent('download');
  await app.getButton('Share as PDF').click();

  const html = await readFile(await (await download).path(), 'utf8');
  expect(html).toMatch(
    /no likely choice.*0333.*17,680.*17,350.*Borderline.*0231.*Subject missing/s,
  );
});
