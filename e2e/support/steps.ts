import type { Page } from 'playwright-core';
import { lastCode } from '../../server/src/testing/accounts';
import type { TestServer } from '../../server/src/testing/server';
import { link, press, see, type } from './browser';

export async function signUpInApp(page: Page, server: TestServer, email: string): Promise<void> {
  await press(page, 'Create an account');
  await type(page, 'Email', email);
  await type(page, 'Password', 'a long password');
  await press(page, 'Create account');
  await see(page, 'Check your email');
  await type(page, 'Code', lastCode(server, email) ?? '');
  await press(page, 'Verify');
}

export async function onboardUpToSlug(page: Page, slug: string): Promise<void> {
  await type(page, 'Your name, as patients know it', 'Dr. Ana Test');
  await type(page, 'Phone for patients', '55 5555 0100');
  await press(page, 'Next');
  await type(page, 'Page address', slug);
}

export async function finishOnboarding(page: Page): Promise<void> {
  await press(page, 'Next');
  await type(page, 'Price (MXN)', '800');
  await press(page, 'Publish my page');
  await see(page, 'No appointments today');
}

export const pickTime = (page: Page, time: string): Promise<void> =>
  link(page, time)
    .or(page.getByRole('button', { name: time, exact: true }))
    .first()
    .click();

export async function fillDetails(page: Page, name: string, email: string): Promise<void> {
  await type(page, 'Name of the person who will be seen', name);
  await type(page, 'Email', email);
}

/** Chooses in one of the app's fields that open a sheet. */
export async function choose(page: Page, label: string, option: string | RegExp): Promise<void> {
  await press(page, new RegExp(`^${label}: `));
  await page.getByRole('dialog').last().getByRole('button', { name: option }).first().click();
}
