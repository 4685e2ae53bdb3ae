/** An upright JPEG without metadata, in both sizes. `width` and `height` are those of `original`. */
export interface EncodedPhoto {
  width: number;
  height: number;
  original: Uint8Array;
  thumbnail: Uint8Array;
}

/** The value of a form field for one picture: a stored photo's id, a photo not yet saved, or none. */
export type PictureValue = string | EncodedPhoto | null;
