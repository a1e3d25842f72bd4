import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

export const developmentUrl = (): string =>
  process.env.DATABASE_URL ||
  `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/beatroam_dev`;

const siblingUrl = (name: string): string => {
  const url = new URL(developmentUrl());
  url.pathname = name;
  return url.href;
};

const administer = async (statement: string): Promise<void> => {
  const client = new Client(siblingUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new empty database beside the development one, for a test or benchmark. */
export const createScratchDatabase = async (): Promise<ScratchDatabase> => {
  const name = `beatroam_scratch_${randomBytes(6).toString('hex')}`;
  await administer(
    `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
  return {
    url: siblingUrl(name),
    drop: () =>
      administer(`drop database ${escapeIdentifier(name)} with (force)`),
  };
};
