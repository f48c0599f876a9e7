import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { TEST_PASSWORD } from '@/dev/server/test-logins';
import { saveModerator } from '@/server/moderation/moderators';
import { getReportsPath, getReviewPath, PATHS, type Target } from '@/server/moderation/paths';
import { findProfileOfUser } from '@/server/profiles/repository';
import type { ProfileContent } from '@/shared/api/profile';

import { createAddressHeader, type TestAccount } from './client';
import type { TestServer } from './index';
import { createRecipient } from './recipient';

export const createPhoto = (width = 40, height = 50) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

export async function uploadPhoto(server: TestServer, account: TestAccount, file?: Uint8Array) {
  return (await server.call('uploadProfilePhoto', { account, file: file ?? (await createPhoto().toBuffer()) })).body;
}

export function submitProfile(server: TestServer, account: TestAccount, content: Partial<ProfileContent> = {}) {
  return server.call('submitProfile', {
    account,
    body: { name: 'Ana Reyes', bio: '', skills: [], photoIds: [], ...content },
  });
}

export async function getProfileId(server: TestServer, account: TestAccount): Promise<string> {
  const profile = await findProfileOfUser(server.database, account.userId);
  if (!profile) throw new Error(`The account ${account.email} has no profile`);
  return profile.id;
}

/** Files `reportCount` reports on the profile at `link`, each from another address. */
export async function reportProfile(link: string, reportCount: number, report: object = { reason: 'other' }) {
  for (let index = 0; index < reportCount; index++) await createRecipient(link).post('/reports', report);
}

const readField = (html: string, name: string) => new RegExp(`name="${name}" value="([^"]*)"`).exec(html)?.[1] ?? '';

/** Returns a client of the Review Queue that keeps its cookies and follows no redirect. */
export function createQueueClient(url: string) {
  const addressHeader = createAddressHeader();
  const cookies = new Map<string, string>();

  async function request(path: string, form?: Record<string, string>) {
    const response = await fetch(url + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      redirect: 'manual',
      headers: { ...addressHeader, Cookie: [...cookies.values()].join('; ') },
    });
    const setCookie = response.headers.get('Set-Cookie');
    if (setCookie) cookies.set(setCookie.replace(/=.*/, ''), setCookie.replace(/;.*/, ''));
    return {
      status: response.status,
      location: response.headers.get('Location'),
      setCookie,
      html: await response.text(),
    };
  }

  /** Loads the page at `path` and returns the function that posts its form. */
  async function openForm(path: string) {
    const { html } = await request(path);
    const hiddenFields = { csrfToken: readField(html, 'csrfToken'), version: readField(html, 'version') };
    return (fields: Record<string, string>, actionPath = path) => request(actionPath, { ...hiddenFields, ...fields });
  }

  const signIn = async (email: string, password = TEST_PASSWORD) => (await openForm(PATHS.signIn))({ email, password });
  return { request, openForm, signIn };
}

/** Creates a moderator and signs in. */
export async function createModerator(
  server: TestServer,
  email = `moderator-${randomUUID().slice(0, 8)}@sidelight.test`,
) {
  await saveModerator(server.database, email, TEST_PASSWORD);
  const client = createQueueClient(server.url);
  await client.signIn(email);
  const openReview = async (account: TestAccount) =>
    client.openForm(getReviewPath(await getProfileId(server, account)));
  return {
    ...client,
    email,
    openReview,
    approve: async (account: TestAccount) => (await openReview(account))({ action: 'approve' }),
    reject: async (account: TestAccount, reason: string) => (await openReview(account))({ action: 'reject', reason }),
    resolve: async (target: Target, fields: Record<string, string>) =>
      (await client.openForm(getReportsPath(target)))(fields),
  };
}
export type TestModerator = Awaited<ReturnType<typeof createModerator>>;

/** Creates an account whose profile is approved. By default it has one photo. */
export async function createPublicProfile(
  server: TestServer,
  moderator: TestModerator,
  { photoFiles, ...text }: Partial<ProfileContent> & { photoFiles?: Uint8Array[] } = {},
) {
  const account = await server.createAccount();
  const photoIds: string[] = [];
  for (const file of photoFiles ?? [await createPhoto().toBuffer()])
    photoIds.push((await uploadPhoto(server, account, file)).id);
  const { link } = (await submitProfile(server, account, { ...text, photoIds })).body;
  await moderator.approve(account);
  const target: Target = { targetType: 'profile', targetId: await getProfileId(server, account) };
  return { account, link, photoIds, photoUrl: `${link}/photos/${photoIds[0]}`, target };
}
