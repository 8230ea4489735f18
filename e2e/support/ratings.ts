// Steps of the rating form.
import type { Page } from '@playwright/test';

export async function openRatingForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'كيف كان شهرك؟' }).click();
}

export async function chooseStars(page: Page): Promise<void> {
  const starCounts = { 'الالتزام بالموعد': 5, 'تعامل السائق': 4, 'نظافة المركبة': 2 };
  for (const [name, starCount] of Object.entries(starCounts)) {
    await page
      .getByRole('radiogroup', { name })
      .getByRole('radio', { name: `${starCount} من 5` })
      .click();
  }
}

/** Picks a 2400 x 1800 PNG from the library. */
export async function attachPhoto(page: Page): Promise<void> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'lightsteelblue';
    context.fillRect(0, 0, 2400, 1800);
    context.fillStyle = 'slategray';
    context.roundRect(300, 500, 800, 1400, 200);
    context.roundRect(1300, 500, 800, 1400, 200);
    context.fill();
    return canvas.toDataURL();
  });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'المعرض' }).click();
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  await (await fileChooser).setFiles({ name: 'seats.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'إزالة الصورة' }).waitFor();
}
