// Rating an ended month, and what staff see of it.
import { expect, test } from './support';
import { attachPhoto, chooseStars, openRatingForm } from './support/ratings';

test('a rating with a photo survives a failed upload and reaches staff', async ({ openApp }) => {
  const rider = await openApp('expiredRider');
  await openRatingForm(rider);
  await chooseStars(rider);
  await rider.getByRole('textbox', { name: 'تعليق' }).fill('المقعد الخلفي ممزق');
  await attachPhoto(rider);
  await rider.route('**/rating', route => route.fulfill({ status: 503 }), { times: 1 });
  const failedUpload = rider.waitForResponse(response => response.status() === 503);
  await rider.getByRole('button', { name: 'إرسال التقييم' }).click();
  await failedUpload;

  await rider.getByRole('button', { name: 'إرسال التقييم' }).click();
  await expect(rider.getByRole('heading', { name: 'شكراً لتقييمك' })).toBeVisible();

  const staff = await openApp('staff');
  await staff.getByRole('button', { name: 'التقييمات' }).click();
  await expect(staff.getByText('المقعد الخلفي ممزق')).toBeVisible();
  await staff.getByRole('button', { name: 'عرض الصورة' }).click();
  const photo = staff.getByRole('dialog').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
});

test('a skipped rating is not offered again', async ({ openApp }) => {
  const rider = await openApp('expiredRider');
  await openRatingForm(rider);

  await rider.getByRole('button', { name: 'تخطّي' }).click();

  await expect(rider.getByRole('button', { name: 'طوارئ' })).toBeVisible();
  await expect(rider.getByText('كيف كان شهرك؟')).toBeHidden();
});
