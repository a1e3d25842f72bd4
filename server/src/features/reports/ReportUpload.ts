import type {FastifyRequest} from 'fastify';
import {message} from '../../../../core/messages/Message';
import {
  IMAGE_BYTES,
  IMAGE_MEGABYTES,
  MOST_IMAGES,
  reportSchema,
  type ReportInput,
} from '../../../../core/reports/ReportSchema';
import {parse, Refusal} from '../../http/Refusal';

const LIMITS = {
  files: MOST_IMAGES,
  fileSize: IMAGE_BYTES,
  fields: 10,
  fieldSize: 64 * 1024,
};
const LARGEST_FORM =
  LIMITS.files * LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;

export interface ReportUpload extends ReportInput {
  files: Buffer[];
}

const tooHeavy = (): Refusal =>
  new Refusal(413, message('reports.imageTooHeavy', {max: IMAGE_MEGABYTES}));

export const readUpload = async (
  request: FastifyRequest,
): Promise<ReportUpload> => {
  if (Number(request.headers['content-length']) > LARGEST_FORM) {
    throw tooHeavy();
  }
  const fields: Record<string, unknown> = {};
  const files: Buffer[] = [];
  let truncated = false;
  // The form is read to its end before a refusal, since a phone that is still
  // sending does not hear the answer.
  const options = {limits: LIMITS, throwFileSizeLimit: false};
  try {
    for await (const part of request.parts(options)) {
      if (part.type === 'file') {
        files.push(await part.toBuffer());
        truncated ||= part.file.truncated;
      } else {
        fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    throw new Refusal(
      422,
      error instanceof request.server.multipartErrors.FilesLimitError
        ? message('reports.tooManyImages', {max: MOST_IMAGES})
        : message('errors.unreadable'),
    );
  }
  if (truncated) {
    throw tooHeavy();
  }
  return {...parse(reportSchema, fields), files};
};
