// Steps of the staff's management screens that their tests and screenshots share.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { FIRST_LINE, pickPlace } from './booking';
import { getButton, getField, getHeading, getSheetButton } from './locators';
import { PERSONAS } from './personas';
import type { Server } from './server';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../packages/server');

export const NEW_DRIVER = { name: 'سجاد عادل', phone: '+9647701112233' } as const;
export const NEW_PLATE = '22 B 51807';

/** Empties the database and runs the management command that creates the first staff account. */
export async function installService(server: Server): Promise<void> {
  await server.reset({ dataset: 'empty' });
  execFileSync(
    '.venv/bin/python',
    ['-m', 'dev', 'create_first_staff', PERSONAS.staff, 'سارة عبد الكريم'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.e2e_settings' },
    },
  );
}

/** Taps the sheet's button and waits for every sheet to close. */
export async function submitSheet(page: Page, name: string | RegExp): Promise<void> {
  await getSheetButton(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'رجوع', exact: true }).click();
}

export async function openMenuItem(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title}`)).click();
  await getHeading(page, title).waitFor();
}

export async function openLine(page: Page, lineName = FIRST_LINE): Promise<void> {
  await openMenuItem(page, 'الخطوط والمقاعد');
  await getButton(page, lineName).click();
  await getHeading(page, 'الركاب بترتيب الصعود').waitFor();
}

export async function openRider(page: Page, searchText: string, name: string): Promise<void> {
  await openMenuItem(page, 'الركاب');
  await page.getByPlaceholder('ابحث بالاسم أو الهاتف').fill(searchText);
  await expect(getButton(page, /07\d\d/)).toHaveCount(1);
  await getButton(page, name).click();
  await page.getByRole('radio', { name: 'الدفعات' }).waitFor();
}

export async function fillVehicle(page: Page): Promise<void> {
  await getField(page, 'رقم اللوحة').fill(NEW_PLATE);
  await getField(page, 'الطراز').fill('كيا كرنفال');
  await getField(page, 'اللون').fill('فضي');
  await getField(page, 'مقاعد الركاب').fill('١١');
}

export async function fillDriver(page: Page): Promise<void> {
  await getField(page, 'الاسم الكامل').fill(NEW_DRIVER.name);
  await getField(page, 'رقم الهاتف').fill('٠٧٧٠ ١١١ ٢٢٣٣');
  await page.getByRole('switch', { name: 'سائق موثّق' }).click();
}

export async function selectAssignment(page: Page, label: string, option: string): Promise<void> {
  await getButton(page, `${label}:`).click();
  await submitSheet(page, option);
}

export async function fillLine(page: Page, driverName: string, plate: string): Promise<void> {
  await pickPlace(page, 'المنصور');
  await pickPlace(page, 'جامعة بغداد');
  await selectAssignment(page, 'السائق', driverName);
  await selectAssignment(page, 'المركبة', plate);
  await getField(page, 'سعر الشهر').fill('٧٥٬٠٠٠');
}
