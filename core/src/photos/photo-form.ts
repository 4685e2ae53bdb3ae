import { z } from 'zod';
import { tagsSchema } from '../clients/client-form.ts';
import { createTextSchema } from '../forms/input-schemas.ts';
import type { PictureValue } from './photo.ts';

const MAX_CAPTION_LENGTH = 2000;

export const pictureSchema = z.custom<PictureValue>();

export const photoFormSchema = z.object({ caption: createTextSchema(MAX_CAPTION_LENGTH), tags: tagsSchema });
