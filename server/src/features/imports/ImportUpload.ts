import type {FastifyRequest} from 'fastify';
import camelCase from 'lodash/camelCase';
import {boolean, object, string} from 'yup';
import {
  MAX_UPLOAD_BYTES,
  NEW_VERSION_CHOICES,
} from '../../../../core/imports/Import';
import {message} from '../../../../core/messages/Message';
import {trimmedText} from '../../../../core/validation/Text';
import {DATUMS} from '../../../../core/venues/Datum';
import {parse, Refusal} from '../../http/Refusal';
import {readForm} from '../../http/Form';
import {tooLarge} from './files/ImportFile';
import {excerpt} from './Findings';
import type {ImportRequest} from './Importer';

const LIMITS = {files: 1, fileSize: MAX_UPLOAD_BYTES};

const optionsSchema = object({
  dryRun: boolean(),
  skipInvalid: boolean(),
  newVersions: string().oneOf(NEW_VERSION_CHOICES),
  datum: string().oneOf(DATUMS),
  encoding: trimmedText(40),
});
const OPTIONS = Object.keys(optionsSchema.fields);

export const readImportUpload = async (
  request: FastifyRequest,
): Promise<Pick<ImportRequest, 'file' | 'options'>> => {
  const {fields, files} = await readForm(request, LIMITS, {
    tooLarge: tooLarge(MAX_UPLOAD_BYTES).reason,
  });
  if (!files.length) {
    throw new Refusal(422, message('imports.noFile'));
  }
  // A dry run that was misplaced or misspelt must never become a real import.
  const given = Object.entries({...(request.query as object), ...fields})
    .filter(([, value]) => value !== '')
    .map(([name, value]) => [camelCase(name), value] as const);
  if (given.some(([name]) => !OPTIONS.includes(name))) {
    throw new Refusal(422, undefined, {
      options: message('fields.oneOf', {values: OPTIONS.join(', ')}),
    });
  }
  const [{name, bytes}] = files;
  return {
    file: {name: excerpt(name, 200), bytes, maxBytes: MAX_UPLOAD_BYTES},
    options: parse(optionsSchema, Object.fromEntries(given)),
  };
};
