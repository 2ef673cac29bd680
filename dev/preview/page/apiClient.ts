import type { ImageSize } from '@nearbrush/protocol';

import type { PickedImage } from '../../../apps/mobile/src/device/types';
import type { Procedures } from '../procedures';

type RemoteProcedures = {
  [Name in keyof Procedures]: (
    ...args: Parameters<Procedures[Name]>
  ) => Promise<Awaited<ReturnType<Procedures[Name]>>>;
};

// Each browser profile is one phone, whose data the dev server keeps under this id.
const phoneId = localStorage.getItem('phoneId') ?? crypto.randomUUID();
localStorage.setItem('phoneId', phoneId);
const phoneUrl = `/api/phones/${phoneId}`;

async function sendRequest(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`url ${url} returned status ${response.status}`);
  return response;
}

async function postBody(route: string, contentType: string, body: BodyInit) {
  const headers = { 'Content-Type': contentType };
  return (await sendRequest(`${phoneUrl}/${route}`, { method: 'POST', headers, body })).json();
}

async function callProcedure(name: string, ...args: unknown[]) {
  const body = JSON.stringify({ name, args });
  const { result, error } = await postBody('rpc', 'application/json', body);
  if (error) throw Object.assign(new Error(), error);
  return result;
}

export const rpc = new Proxy({} as RemoteProcedures, {
  get: (_, name: string) => callProcedure.bind(null, name),
});

export function uploadPickedImage(image: Blob): Promise<PickedImage> {
  return postBody('picked-images', 'application/octet-stream', image);
}

export function getFileUri(path: string): string {
  return `${phoneUrl}/file?path=${encodeURIComponent(path)}`;
}

export function getSampleUrl(prompt: string, { width, height }: ImageSize): string {
  return `/api/sample?prompt=${encodeURIComponent(prompt)}&width=${width}&height=${height}`;
}

export async function fetchBlob(url: string): Promise<Blob> {
  return (await sendRequest(url)).blob();
}
