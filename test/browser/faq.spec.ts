import { expect, test } from './fixtures';

test('each of the seven questions opens and closes its own answer', async ({ app, page }) => {
  await app.open('/');
  await app.button('FAQ').click();
  const facts = ['Location', 'iPhone', '115200', 'ground', 'mobile data', 'mDNS', 'access token'];
  const questions = page.locator('[aria-expanded]').filter({ visible: true });
  await expect(questions).toHaveCount(facts.length);
  for (const [index, fact] of facts.entries()) {
    await expect(page.getByTestId('faq-answer')).toHaveCount(0);
    await questions.nth(index).click();
    await expect(page.getByTestId('faq-answer')).toContainText(fact);
    await questions.nth(index).click();
  }
});

test('Devices leads straight to the answer for a device that is not found', async ({ app, page }) => {
  await app.open('/devices');
  await page.getByRole('button', { name: 'Device not found' }).click();
  await expect(page.getByRole('button', { expanded: true })).toHaveAccessibleName('Device not found');
  await expect(page.getByTestId('faq-answer')).toBeInViewport();
});
