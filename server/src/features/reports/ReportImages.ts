import sharp from 'sharp';
import {message} from '../../../../core/messages/Message';
import {IMAGE_EDGE} from '../../../../core/reports/ReportSchema';
import {Refusal} from '../../http/Refusal';

const FORMATS = ['jpeg', 'png', 'webp'];
const MEGAPIXELS = 50;
const THUMB_EDGE = 240;

interface CleanImage {
  large: Buffer;
  thumb: Buffer;
}

/** Decodes an upload and draws it afresh: upright, small and with no metadata. */
export const cleanImage = async (
  upload: Buffer,
  index: number,
): Promise<CleanImage> => {
  const refuse = (): never => {
    throw new Refusal(422, message('reports.notAPicture', {number: index + 1}));
  };
  if (!upload.length) {
    refuse();
  }
  // Some cameras write JPEGs that decode well but with a warning.
  const image = sharp(upload, {failOn: 'error', limitInputPixels: false});
  const {format, width, height} = await image.metadata().catch(refuse);
  if (!FORMATS.includes(format)) {
    refuse();
  }
  if (width * height > MEGAPIXELS * 1e6) {
    throw new Refusal(
      413,
      message('reports.imageTooDetailed', {max: MEGAPIXELS}),
    );
  }
  const large = await image
    .autoOrient()
    .resize(IMAGE_EDGE, IMAGE_EDGE, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer()
    .catch(refuse);
  const thumb = await sharp(large)
    .resize(THUMB_EDGE, THUMB_EDGE, {withoutEnlargement: true})
    .toBuffer();
  return {large, thumb};
};
