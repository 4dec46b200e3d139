import { MAX_PHOTO_MEGAPIXELS, photoRefusals } from '@river-ferry/contract/photos';
import { Mutex } from 'async-mutex';

const LONGEST_SIDE = 1280;
/** JPEG, PNG and WebP, in hex. Nothing else reaches a decoder; SVG above all can name other files. */
const SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
/** A large picture takes hundreds of megabytes to decode, so they take turns. */
const decoder = new Mutex();

function refuse(): never {
  throw photoRefusals.not_a_picture();
}

/** An upright JPEG of a modest size. Encoding it anew leaves all metadata behind, the location included. */
export function cleanPhoto(upload: Uint8Array): Promise<Uint8Array> {
  if (!SIGNATURE.test(Buffer.from(upload.subarray(0, 12)).toString('hex'))) refuse();
  return decoder.runExclusive(async () => {
    // On first use, since most instances seldom see a photo and libvips costs memory and start-up time.
    const { default: sharp } = await import('sharp');
    const image = sharp(upload, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
    const { width, height } = await image.metadata().catch(refuse);
    if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw photoRefusals.picture_too_large();
    return image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 78, progressive: true })
      .toBuffer()
      .catch(refuse);
  });
}
