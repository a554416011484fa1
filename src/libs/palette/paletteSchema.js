import * as z from 'zod/mini';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_PALETTE_COLORS } from '../../constants/limits';
import { countCharacters } from '../text/characters';

function createTextSchema(maxLength) {
  const isWithinLimit = (text) => text.length <= maxLength || countCharacters(text) <= maxLength;
  return z.string().check(z.refine(isWithinLimit, `must have at most ${maxLength} characters`));
}

export const hexSchema = z.string().check(z.regex(/^#[0-9A-F]{6}$/));

// The fixed precision makes string order equal to time order.
export const timestampSchema = z.iso.datetime({ precision: 3 });

const swatchSchema = z.object({
  id: z.uuid(),
  hex: hexSchema,
  label: z.nullable(createTextSchema(MAX_LABEL_LENGTH)),
  createdAt: timestampSchema
});

// Only a tombstone may be empty: its content is purged after the retention period.
const hasContent = ({ name, swatches, deletedAt }) =>
  deletedAt !== null || (name.trim() !== '' && swatches.length > 0);

const hasUniqueSwatchIds = ({ swatches }) =>
  new Set(swatches.map((swatch) => swatch.id)).size === swatches.length;

/** A palette embeds its swatches, in display order. */
export const paletteSchema = z
  .object({
    id: z.uuid(),
    name: createTextSchema(MAX_NAME_LENGTH),
    swatches: z.array(swatchSchema).check(z.maxLength(MAX_PALETTE_COLORS)),
    referencePhotoId: z.nullable(z.uuid()),
    hasReferencePhoto: z.boolean(),
    source: z.enum(['camera', 'photo', 'manual']),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: z.nullable(timestampSchema),
    syncState: z.enum(['local', 'pending', 'synced', 'conflict'])
  })
  .check(
    z.refine(hasContent, 'a palette must have a name and at least 1 swatch'),
    z.refine(hasUniqueSwatchIds, 'swatch ids must be unique')
  );
