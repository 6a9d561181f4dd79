import { asString, type JsonObject } from '@/protocol/json';
import { invalidParam, notFound } from '@/protocol/MatrixError';
import { deactivateAccount } from '@/server/accounts/deactivate';
import { User } from '@/server/accounts/entities';
import { hashPassword, toUserId } from '@/server/accounts/passwords';
import { checkAvailable, createAccount } from '@/server/accounts/register';
import { signOutEverywhere } from '@/server/accounts/sessions';
import { findAccount, refuseIfDeactivated } from '@/server/accounts/users';
import type { Homeserver } from '@/server/Homeserver';

interface Named {
  /** As typed: a username or a whole ID. */
  name: string;
}

interface ListedUser {
  userId: string;
  displayName: string;
  isDeactivated: boolean;
}

function hashNewPassword(password: string): Promise<string> {
  if (/^[^\r\n]{1,1024}$/.test(password)) return hashPassword(password);
  throw invalidParam('A password is one line of 1 to 1,024 characters.');
}

export async function listUsers({ db }: Homeserver): Promise<ListedUser[]> {
  const users = await db.repository(User).find({ where: { isGuest: 0 }, order: { userId: 'ASC' } });
  return users.map(({ userId, profile, isDeactivated }) => ({
    userId,
    displayName: asString((JSON.parse(profile) as JsonObject).displayname) ?? '',
    isDeactivated: isDeactivated === 1,
  }));
}

/** The ID of an account that is in use. */
export async function findUser(server: Homeserver, { name }: Named): Promise<string> {
  const userId = toUserId(server, name);
  if (!(await findAccount(server.db, userId))) throw notFound(`There is no account ${userId}.`);
  await refuseIfDeactivated(server.db, userId);
  return userId;
}

export function checkNewName(server: Homeserver, { name }: Named): Promise<void> {
  return checkAvailable(server, server.db, toUserId(server, name));
}

export async function addUser(
  server: Homeserver,
  { name, password }: Named & { password: string },
): Promise<string> {
  const userId = toUserId(server, name);
  const passwordHash = await hashNewPassword(password);
  await server.db.write((tx) => createAccount(server, tx, userId, passwordHash));
  return userId;
}

export async function resetPassword(
  server: Homeserver,
  { name, password, keepDevices }: Named & { password: string; keepDevices: boolean },
): Promise<void> {
  const userId = await findUser(server, { name });
  const passwordHash = await hashNewPassword(password);
  await server.db.write(async (tx) => {
    const member = { userId, isGuest: 0, isDeactivated: 0 } as const;
    const { affected } = await tx.repository(User).update(member, { passwordHash });
    if (!affected) throw invalidParam(`${userId} is a guest, and has no password.`);
    if (!keepDevices) await signOutEverywhere(server, tx, userId);
  });
}

export async function deactivateUser(server: Homeserver, named: Named): Promise<void> {
  await deactivateAccount(server, await findUser(server, named));
}
