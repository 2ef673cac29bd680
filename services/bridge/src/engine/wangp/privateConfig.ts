import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const WANGP_CONFIG_FILE_NAME = 'wgp_config.json';

/** Copies the owner's WanGP configuration, with the overrides that keep prompts out of files. */
export async function writePrivateConfig(
  wangpDirectory: string,
  configDirectory: string,
  outputDirectory: string,
) {
  const ownerConfig = await readFile(path.join(wangpDirectory, WANGP_CONFIG_FILE_NAME));
  const privateConfig = {
    ...JSON.parse(new TextDecoder().decode(ownerConfig)),
    metadata_type: 'none',
    notification_on_generation: false,
    notification_on_queue_complete: false,
    notification_on_queue_interrupted: false,
    save_path: outputDirectory,
    image_save_path: outputDirectory,
    audio_save_path: outputDirectory,
    mesh_save_path: outputDirectory,
    mcp_workspace_mode: 'shared',
    // One uncropped PNG or H.264 MP4 file for each job.
    fit_canvas: 0,
    keep_intermediate_sliding_windows: 0,
    image_output_codec: 'png',
    video_output_codec: 'libx264_8',
    video_container: 'mp4',
  };
  const filePath = path.join(configDirectory, WANGP_CONFIG_FILE_NAME);
  await writeFile(filePath, JSON.stringify(privateConfig, null, 2));
}

export function getPrivateEnvironment(allowDownloads: boolean): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PYTHONUTF8: '1',
    DO_NOT_TRACK: '1',
    GRADIO_ANALYTICS_ENABLED: 'False',
    HF_HUB_DISABLE_TELEMETRY: '1',
    ...(!allowDownloads && { HF_HUB_OFFLINE: '1' }),
  };
}
