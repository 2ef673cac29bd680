import { settingsSchema } from '@nearbrush/protocol';
import { z } from 'zod';

const modelChoiceSchema = z.strictObject({
  modelType: z.string().trim().min(1),
  name: z.string().trim().min(1).optional(),
  sizeGb: z.number().positive().optional(),
});

const imageChoiceSchema = modelChoiceSchema.extend({
  steps: settingsSchema.shape.steps,
  loras: z.array(z.string()).optional(),
});

const videoChoiceSchema = modelChoiceSchema.extend({ profile: z.string().optional() });

/** The entries of WanGP's catalog that the owner has chosen, as stored in config.json. */
export const selectionSchema = z.strictObject({
  allowDownloads: z.boolean(),
  models: z
    .strictObject({
      'image-small': imageChoiceSchema,
      'image-medium': imageChoiceSchema,
      'image-full': imageChoiceSchema,
      video: videoChoiceSchema,
    })
    .partial(),
  upscaler: z.string().optional(),
});
export type Selection = z.infer<typeof selectionSchema>;

export type ModelChoice = z.infer<typeof videoChoiceSchema> &
  Partial<z.infer<typeof imageChoiceSchema>>;
