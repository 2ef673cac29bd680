import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createJobRequest, expectError } from '../../support/bridgeClient';
import { startPairedHost } from '../../support/bridgeHost';

const SMALL_MAC = { os: 'mac', gpuVendor: 'apple', ramGb: 8 };

describe('POST /v1/jobs', () => {
  it('lists 12 accepted jobs as queued, in order', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const jobIds = await client.enqueueJobs(12);
    expect((await client.pollQueue()).jobs).toMatchObject(
      jobIds.map((id, index) => ({ id, remoteId: id, sequence: index + 1, state: 'queued' })),
    );
  });

  it('adds one job for concurrent requests with the same id', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const id = randomUUID();
    await Promise.all([client.enqueueJob({ id }), client.enqueueJob({ id })]);
    expect((await client.pollQueue()).jobs).toHaveLength(1);
  });

  it('accepts a repeated request whose settings have another key order', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const request = createJobRequest({ id: await client.enqueueJob() });
    const settings = Object.fromEntries(Object.entries(request.settings).reverse());
    const response = await client.send('POST /v1/jobs', { ...request, settings });
    expect(response.body).toEqual({ remoteId: request.id });
  });

  it('accepts a repeated request after its source was deleted', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const source = await client.uploadImage();
    const id = await client.enqueueJob({ kind: 'edit', source });
    await client.deleteMedia(source);
    expect(await client.enqueueJob({ id, kind: 'edit', source })).toBe(id);
  });

  it('refuses a known job id that has another seed or source', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const job = { id: randomUUID(), kind: 'edit', source: await client.uploadImage() };
    await client.enqueueJob(job);
    for (const change of [{ seed: 8 }, { source: await client.uploadImage() }]) {
      expectError(await client.sendJob({ ...job, ...change }), 409, 'job_conflict');
    }
  });

  it('returns 409 for the id of an upload', async () => {
    const { client } = await startPairedHost();
    const { assetId } = await client.uploadImage();
    expectError(await client.sendJob({ id: assetId }), 409, 'job_conflict');
  });

  it.each(['source', 'reference'])('returns 422 when the %s is missing', async (inputName) => {
    const { client } = await startPairedHost();
    const inputs = {
      source: await client.uploadImage(),
      [inputName]: { remotePath: `/v1/media/${randomUUID()}` },
    };
    expectError(await client.sendJob({ kind: 'edit', ...inputs }), 422, 'source_missing');
  });

  it('returns 400 for a video as the source', async () => {
    const { client } = await startPairedHost();
    const { result } = await client.runJob({ kind: 'i2v', source: await client.uploadImage() });
    expectError(await client.sendJob({ kind: 'upscale', source: result }), 400, 'invalid_request');
  });

  it('returns 422 for a mode that the hardware does not allow', async () => {
    const { client } = await startPairedHost({ hardware: SMALL_MAC });
    expectError(await client.sendJob(), 422, 'mode_not_allowed');
  });

  it('does not gate an upscale', async () => {
    const { client } = await startPairedHost({ hardware: SMALL_MAC });
    const job = await client.runJob({ kind: 'upscale', source: await client.uploadImage() });
    expect(job.state).toBe('done');
  });

  it.each([
    ['2,000 Chinese characters', '山'.repeat(2000)],
    ['emoji', '👩🏽‍🎨 paints 🏔️'],
    ['template syntax', '# a * b / {x}\n"c" \\ '],
    ['NUL', 'before\0after'],
    ['lone surrogates', '\udc00 and \ud83d'],
  ])('stores and runs a prompt with %s as typed', async (_name, prompt) => {
    const { host, client } = await startPairedHost();
    expect(await client.runJob({ prompt })).toMatchObject({ state: 'done', settings: { prompt } });
    expect(host.engine.startedJobs[0].settings.prompt).toBe(prompt);
  });

  it('keeps seed 0', async () => {
    const { host, client } = await startPairedHost();
    const job = await client.runJob({ seed: 0 });
    expect([job.settings.seed, host.engine.startedJobs[0].settings.seed]).toEqual([0, 0]);
  });

  it.each([
    ['a 19-digit seed', JSON.stringify(createJobRequest()).replace(':7,', ':9223372036854775807,')],
    ['truncated JSON', '{"id":'],
    ['an empty body', ''],
    ['null', 'null'],
    ['a __proto__ key', '{"__proto__":{}}'],
  ])('returns 400 for %s', async (_name, bodyText) => {
    const { client } = await startPairedHost();
    expectError(await client.send('POST /v1/jobs', bodyText), 400, 'invalid_request');
  });
});
