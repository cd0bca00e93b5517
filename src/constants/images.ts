/** The shape and encoding of a cropped image. */
export interface ImageOutput {
  /** Width divided by height. */
  aspectRatio: number;
  maxWidth: number;
  format: 'jpeg' | 'png';
}

export const POSTER_OUTPUT: ImageOutput = { aspectRatio: 16 / 9, maxWidth: 1280, format: 'jpeg' };

/** PNG, because Android's JPEG encoder turns a transparent background black. */
export const LOGO_OUTPUT: ImageOutput = { aspectRatio: 1, maxWidth: 480, format: 'png' };
