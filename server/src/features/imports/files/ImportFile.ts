import {MEGABYTE} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
  /** The size limit under which it was accepted. */
  maxBytes: number;
}

export const tooLarge = (maxBytes: number): Refusal =>
  new Refusal(
    413,
    message('imports.file.tooLarge', {max: maxBytes / MEGABYTE}),
  );
