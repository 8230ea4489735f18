// Screenshots of the rating form and of staff's ratings.
import { capture, expect, test } from '../support';
import { attachPhoto, chooseStars, openRatingForm } from '../support/ratings';

test('rating form and its photo for staff', async ({ openApp }) => {
  const rider = await openApp('expiredRider');
  await openRatingForm(rider);
  await expect(rider.getByText('كيف كانت رحلاتك؟')).toBeVisible();
  await capture(rider, 'form');

  await rider.getByRole('button', { name: 'إرسال التقييم' }).click();
  await expect(rider.getByText('اختر عدد النجوم')).toHaveCount(3);
  await capture(rider, 'form-invalid');

  await chooseStars(rider);
  await rider.getByRole('textbox', { name: 'تعليق' }).fill('السائق ممتاز، لكن المقعد الخلفي ممزق.');
  await attachPhoto(rider);
  await capture(rider, 'form-filled', { isTall: true });

  await rider.getByRole('button', { name: 'إرسال التقييم' }).click();
  await expect(rider.getByText('شكراً لتقييمك')).toBeVisible();
  await capture(rider, 'thanks');

  const staff = await openApp('staff');
  await staff.getByRole('button', { name: 'التقييمات' }).click();
  await expect(staff.getByRole('button', { name: 'عرض الصورة' }).locator('img')).toBeAttached();
  await capture(staff, 'staff-latest');

  await staff.getByRole('button', { name: 'عرض الصورة' }).click();
  await expect(staff.getByRole('dialog').locator('img')).toBeAttached();
  await capture(staff, 'staff-photo');
});

test('ratings per line and driver', async ({ openApp }) => {
  const staff = await openApp('staff');
  await staff.getByRole('button', { name: 'التقييمات' }).click();
  await staff.getByRole('radio', { name: 'السائقون' }).click();
  const driverCard = staff.getByRole('button', { name: 'حيدر كريم' });
  await expect(driverCard).toBeVisible();
  await capture(staff, 'staff-drivers');

  await driverCard.click();
  await expect(staff.getByRole('progressbar')).toHaveCount(3);
  await capture(staff, 'staff-one-driver');
});

test('no ratings', async ({ openApp, context }) => {
  await context.route('**/staff/ratings?*', route =>
    route.fulfill({ json: { results: [], nextOffset: null } }),
  );
  await context.route('**/staff/ratings/averages*', route =>
    route.fulfill({ json: { ratingCount: 0 } }),
  );
  const staff = await openApp('staff');
  await staff.getByRole('button', { name: 'التقييمات' }).click();
  await expect(staff.getByText('لا تقييمات بعد')).toBeVisible();
  await capture(staff, 'staff-empty');
});
