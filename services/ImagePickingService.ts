import type {LocalFile} from './LocalFile';

export type ImagePick =
  | {status: 'picked'; images: LocalFile[]}
  | {status: 'denied'}
  | {status: 'failed'};

export interface ImagePickingService {
  /** At most `limit` JPEGs, no longer than `longEdge`; none when cancelled. */
  pick(options: {limit: number; longEdge: number}): Promise<ImagePick>;
  /** The system may purge a picked image while a draft still names it. */
  exists(image: LocalFile): Promise<boolean>;
}
