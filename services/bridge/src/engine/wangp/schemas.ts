import { z } from 'zod';

/** Generation settings under WanGP's own key names. */
export type WangpSettings = Record<string, unknown>;

const catalogRowSchema = z.object({
  model_type: z.string(),
  name: z.string(),
  family: z.string().default(''),
  family_label: z.string().optional(),
  main_output: z.array(z.string()).default([]),
  capabilities: z.array(z.string()).default([]),
});
export type CatalogRow = z.infer<typeof catalogRowSchema>;

const pageSchema = z.object({ next_cursor: z.string().nullish() });
export type Page = z.infer<typeof pageSchema>;
export const catalogPageSchema = pageSchema.extend({ models: z.array(catalogRowSchema) });
export const loraPageSchema = pageSchema.extend({ loras: z.array(z.string()) });

export const modelDefaultsSchema = z.looseObject({ num_inference_steps: z.int().optional() });
export const profileListSchema = z.object({ profiles: z.array(z.object({ id: z.string() })) });
export const profileSchema = z.object({ content: modelDefaultsSchema });
export const postprocessListSchema = z.object({ actions: z.record(z.string(), z.string()) });

export const definitionSchema = z.object({
  inpaint_video_prompt_type: z.string().optional(),
  model_modes: z.object({ default: z.unknown().optional() }).nullish(),
});
export type ModelDefinition = z.infer<typeof definitionSchema>;

export const validationSchema = z.object({
  tasks: z.array(z.object({ availability: z.object({ status: z.string() }).nullish() })),
});

export const submissionSchema = z.object({ job_id: z.string() });

const progressSchema = z.object({
  status: z.string().nullish(),
  phase: z.string().nullish(),
  raw_phase: z.string().nullish(),
  progress: z.number().nullish(),
  current_step: z.int().nullish(),
  total_steps: z.int().nullish(),
  window_index: z.int().nullish(),
  window_count: z.int().nullish(),
});
export type WangpProgress = z.infer<typeof progressSchema>;

const galleryItemSchema = z.object({
  path: z.string(),
  role: z.string().optional(),
  resolution: z.string().optional(),
  duration_seconds: z.number().optional(),
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;

/** Generations and upscales report `success` and `errors`; masks report `status` and `error`. */
export const jobSnapshotSchema = z.object({
  done: z.boolean(),
  progress: progressSchema.nullish(),
  result: z
    .object({
      success: z.boolean().optional(),
      errors: z.array(z.object({ message: z.string() })).default([]),
      status: z.string().optional(),
      error: z.string().nullish(),
      gallery_items: z.array(galleryItemSchema).default([]),
    })
    .nullish(),
});
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;
