import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { type ModelKey, modelKeySchema, parseJson } from '@nearbrush/protocol';
import { z } from 'zod';

import type { ModelCatalog } from '../engine';
import { MAX_VIDEO_STEPS, parseParameterCount } from './candidates';
import type { WangpClient } from './client';
import type { ModelChoice, Selection } from './selection';

// WanGP downloads 8-bit weights by default, plus a text encoder and a decoder.
const AUXILIARY_WEIGHTS_GB = 10;

export interface RegisteredModel extends ModelChoice {
  key: ModelKey;
}

/** Tracks which of the selected entries WanGP has. The cache file answers while WanGP starts. */
export function createModelRegistry(selection: Selection, cacheFilePath: string) {
  const selectedModels = modelKeySchema.options.flatMap((key): RegisteredModel[] => {
    const choice = selection.models[key];
    return choice ? [{ key, ...choice }] : [];
  });
  const cacheText = existsSync(cacheFilePath) ? readFileSync(cacheFilePath, 'utf8') : '';
  const installedTypes = new Set(parseJson(cacheText, z.array(z.string())));
  let models = selectedModels;
  let upscalerName = selection.upscaler;

  /** Returns false when WanGP does not offer `modelType`. */
  async function probeModel(client: WangpClient, modelType: string): Promise<boolean> {
    const isInstalled = await client.isModelInstalled(modelType);
    if (isInstalled) installedTypes.add(modelType);
    else installedTypes.delete(modelType);
    await writeFile(cacheFilePath, JSON.stringify([...installedTypes]));
    return isInstalled !== undefined;
  }

  /** Withdraws the selected models, LoRAs and upscaler that WanGP lacks, and returns their names. */
  async function refreshCatalog(client: WangpClient): Promise<string[]> {
    const absentNames = new Set<string>();
    function filterPresent(names: string[], presentNames: string[]) {
      for (const name of names) if (!presentNames.includes(name)) absentNames.add(name);
      return names.filter((name) => presentNames.includes(name));
    }

    const presentModels: RegisteredModel[] = [];
    for (const { loras, ...model } of selectedModels) {
      if (await probeModel(client, model.modelType)) {
        const presentLoras = loras && filterPresent(loras, await client.listLoras(model.modelType));
        presentModels.push({ ...model, loras: presentLoras });
      } else {
        absentNames.add(model.modelType);
      }
    }
    models = presentModels;
    if (selection.upscaler) {
      [upscalerName] = filterPresent([selection.upscaler], await client.listUpscalers());
    }
    return [...absentNames];
  }

  const isInstalled = ({ modelType }: RegisteredModel) => installedTypes.has(modelType);

  function getCatalog(): ModelCatalog {
    return {
      models: models.map(({ key, modelType, name = modelType, sizeGb, steps, loras = [] }) => ({
        key,
        name,
        sizeGb: sizeGb ?? estimateDownloadSizeGb(name),
        steps: steps ?? MAX_VIDEO_STEPS,
        loras,
      })),
      installedModels: models.filter(isInstalled).map((model) => model.key),
      upscalerName,
    };
  }

  const findModel = (modelKey: string) => models.find((model) => model.key === modelKey);

  return { findModel, getCatalog, isInstalled, probeModel, refreshCatalog };
}

export function estimateDownloadSizeGb(modelName: string): number | undefined {
  const parameterCount = parseParameterCount(modelName);
  return parameterCount && Math.ceil(parameterCount + AUXILIARY_WEIGHTS_GB);
}
