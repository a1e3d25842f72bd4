import querystring from 'node:querystring';
import type {FastifyRequest} from 'fastify';
import {message, type Message} from '../../../core/messages/Message';
import {Refusal} from './Refusal';

const FIELD_LIMITS = {fields: 10, fieldSize: 64 * 1024};
const UNREADABLE = message('errors.unreadable');

interface Form {
  fields: Record<string, unknown>;
  files: {name: string; bytes: Buffer}[];
}

interface Reasons {
  tooLarge: Message;
  tooMany?: Message;
  /** For a form refused unread, whose files may be too large or too many. */
  tooMuch?: Message;
}

/** A whole multipart form, for a route in a scope that has the plugin. */
export const readForm = async (
  request: FastifyRequest,
  fileLimits: {files: number; fileSize: number},
  {tooLarge, tooMany = UNREADABLE, tooMuch = tooLarge}: Reasons,
): Promise<Form> => {
  const limits = {...FIELD_LIMITS, ...fileLimits};
  const largest =
    limits.files * limits.fileSize + limits.fields * limits.fieldSize;
  if (Number(request.headers['content-length']) > largest) {
    throw new Refusal(413, tooMuch);
  }
  const form: Form = {fields: {}, files: []};
  let truncated = false;
  try {
    // The form is read to its end before a refusal, since a phone that is still
    // sending does not hear the answer.
    const options = {limits, throwFileSizeLimit: false};
    for await (const part of request.parts(options)) {
      if (part.type === 'file') {
        form.files.push({
          // React Native sends it percent-encoded.
          name: querystring.unescape(part.filename ?? ''),
          bytes: await part.toBuffer(),
        });
        truncated ||= part.file.truncated;
      } else {
        form.fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    const {FilesLimitError} = request.server.multipartErrors;
    throw new Refusal(
      422,
      error instanceof FilesLimitError ? tooMany : UNREADABLE,
    );
  }
  if (truncated) {
    throw new Refusal(413, tooLarge);
  }
  return form;
};
