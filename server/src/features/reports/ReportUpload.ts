import type {FastifyRequest} from 'fastify';
import {message} from '../../../../core/messages/Message';
import {
  IMAGE_BYTES,
  IMAGE_MEGABYTES,
  MAX_IMAGES,
  reportSchema,
  type ReportInput,
} from '../../../../core/reports/ReportSchema';
import {readForm} from '../../http/Form';
import {parse, Refusal} from '../../http/Refusal';

const LIMITS = {files: MAX_IMAGES, fileSize: IMAGE_BYTES};

export interface ReportUpload extends ReportInput {
  files: Buffer[];
}

export const readUpload = async (
  request: FastifyRequest,
): Promise<ReportUpload> => {
  const {fields, files} = await readForm(request, LIMITS, {
    tooLarge: message('reports.imageTooHeavy', {max: IMAGE_MEGABYTES}),
    tooMany: message('reports.tooManyImages', {max: MAX_IMAGES}),
    tooMuch: message('reports.tooMuchAttached', {
      max: MAX_IMAGES,
      size: IMAGE_MEGABYTES,
    }),
  });
  // A part without a file name arrives as text, and must not be dropped unsaid.
  if (fields.images) {
    const number = files.length + 1;
    throw new Refusal(422, message('reports.notAPicture', {number}));
  }
  return {...parse(reportSchema, fields), files: files.map(({bytes}) => bytes)};
};
