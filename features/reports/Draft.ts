import {array, number, object, string, type InferType} from 'yup';
import type {Game} from '../../core/games/Game';
import {REPORT_CATEGORIES} from '../../core/reports/Report';
import {
  machineName,
  TARGET_KINDS,
  type TargetKind,
} from '../../core/reports/ReportTarget';
import type {LinkedRecord} from './LinkedRecord';

/** Far past what can be sent, yet small enough for the phone's storage. */
export const LONGEST_DRAFT = 10_000;

const linkSchema = object({
  kind: string<TargetKind>().oneOf(TARGET_KINDS.other).required(),
  id: string().required(),
  name: string().defined(),
});

const unsentSchema = object({
  /** Null for a guest's, which becomes that of whoever signs in. */
  ownerId: string().nullable().defined(),
  body: string().defined(),
  /** Renewed by each change, so that only an unchanged text is a repeat. */
  sendKey: string().required(),
});

export const draftSchema = unsentSchema.shape({
  id: string().required(),
  /** The record that the form was opened from. */
  openedFor: string().nullable().defined(),
  category: string().oneOf(REPORT_CATEGORIES).required(),
  /** A machine is listed with its venue, so a change of category loses neither. */
  links: array(linkSchema).required(),
  images: array(
    object({
      uri: string().required(),
      name: string().defined(),
      type: string().defined(),
      size: number().nullable().defined(),
    }),
  ).required(),
});

export const replyDraftSchema = unsentSchema.shape({
  reportId: string().required(),
});

export type Link = InferType<typeof linkSchema>;
export type Draft = InferType<typeof draftSchema>;
export type ReplyDraft = InferType<typeof replyDraftSchema>;

export const isBlank = ({body, images}: Draft): boolean =>
  !body.trim() && !images.length;

/** The link that the draft's category allows, which is the one that is sent. */
export const linkOf = ({category, links}: Draft): Link | undefined =>
  links.find(link => TARGET_KINDS[category].includes(link.kind));

export const linksTo = (
  {venue, machine, song}: LinkedRecord,
  games: ReadonlyMap<string, Game>,
): Link[] => {
  const links: Link[] = [];
  if (venue && machine) {
    const name = machineName(games.get(machine.gameId)?.name ?? '', venue.name);
    links.push({kind: 'machine', id: machine.id, name});
  }
  if (venue) {
    links.push({kind: 'venue', id: venue.id, name: venue.name});
  }
  if (song) {
    links.push({kind: 'song', id: song.id, name: song.title});
  }
  return links;
};
