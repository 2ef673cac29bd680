import { describe, expect, it } from '@jest/globals';

import { listStoredRecords, renderApp, startHost } from '../support/renderApp';
import {
  expectGalleryTitles,
  expectRowText,
  expectText,
  fillField,
  findControl,
  pressButton,
  pressControl,
  scanCode,
  selectOption,
  selectTab,
  submitPrompt,
} from '../support/renderAppActions';

const FOX = { prompt: 'A red fox' };

async function openSetting(name, options) {
  const phone = await renderApp(options);
  await selectTab('Settings');
  await pressButton(name);
  return phone;
}

describe('hosts', () => {
  async function saveHost() {
    await pressButton('Save');
    await findControl('button', 'Save', { disabled: true, busy: false });
  }

  it('renames a host', async () => {
    await openSetting('Studio PC');

    await fillField('Name', 'Attic PC');
    await saveHost();

    await pressButton('Back');
    await expectRowText('Attic PC', 'Active');
  });

  it('changes the address of a host', async () => {
    const { host, device } = await openSetting('Studio PC');
    const baseUrl = `https://localhost:${host.port}`;

    await fillField('Address', baseUrl);
    await saveHost();

    expect(listStoredRecords(device, 'hosts')).toMatchObject([{ baseUrl }]);
  });

  it('refuses an address at which another bridge answers', async () => {
    const otherHost = await startHost();
    const { host, device } = await openSetting('Studio PC');

    await fillField('Address', otherHost.baseUrl);
    await pressButton('Save');

    await expectText('A different computer answered at this address.');
    expect(listStoredRecords(device, 'hosts')).toMatchObject([{ baseUrl: host.baseUrl }]);
  });

  it('sends new jobs to the host that the user switched to', async () => {
    const otherHost = await startHost({ name: 'Laptop' });
    const { host, device } = await openSetting('Pair another host');
    await scanCode(device, otherHost.pairingCode);
    await pressButton('Start creating');
    await selectTab('Settings');
    await pressButton('Studio PC');

    await pressButton('Use this host');

    await pressButton('Back');
    await selectTab('Create');
    await submitPrompt(FOX.prompt);
    await expectRowText(FOX.prompt, 'Done in');
    expect(host.engine.startedJobs).toHaveLength(1);
  });

  it('forgets a host, and keeps its results', async () => {
    await openSetting('Studio PC', { drafts: [FOX] });

    await pressButton('Forget this host');
    await pressButton('Forget');

    await selectTab('Create');
    await expectText('No computer paired');
    await selectTab('Gallery');
    await expectGalleryTitles([FOX.prompt]);
  });

  it('erases the work on a host while forgetting it', async () => {
    const { host } = await openSetting('Studio PC', { drafts: [FOX] });
    await pressButton('Forget this host');

    await pressControl('switch', 'Also erase my work there');
    await pressButton('Forget');

    await expectText('Pair a host');
    expect(host.bridge.listDevices()).toEqual([]);
  });

  it('counts the originals that forgetting an offline host would lose', async () => {
    const { host } = await openSetting('Clear local cache', { drafts: [FOX] });
    await pressButton('Clear cache');
    await expectRowText('Clear local cache', '0 MB');
    await host.setConnectionFault('refuse');

    for (const name of ['Studio PC', 'Forget this host', 'Forget']) await pressButton(name);

    await expectText('1 original would be lost');
  });

  it('asks again before it forgets an offline host', async () => {
    await openSetting('Studio PC', { isOffline: true });

    await pressButton('Forget this host');
    await pressButton('Forget');

    await expectText('Studio PC can’t be reached');
    await pressButton('Forget anyway');
    await expectText('Pair a host');
  });
});

describe('preferences', () => {
  it('keeps the chosen polling interval after a restart', async () => {
    const { killApp, launchApp } = await openSetting('Refresh queue');

    await selectOption('10 s');

    await killApp();
    await launchApp();
    await selectTab('Settings');
    await expectRowText('Refresh queue', 'Every 10 s');
  });

  it('names WanGP in About', async () => {
    await openSetting('About');

    await expectText('Your computer generates with WanGP');
  });
});

describe('data', () => {
  it('leaves cleared originals on the host, and downloads one when it is opened', async () => {
    await openSetting('Clear local cache', { drafts: [FOX] });

    await pressButton('Clear cache');

    await expectRowText('Clear local cache', '0 MB');
    await selectTab('Gallery');
    await expectRowText(FOX.prompt, 'On Studio PC');
    await pressButton(FOX.prompt);
    await pressButton('Back');
    await expectGalleryTitles([FOX.prompt]);
    await expectText('On Studio PC', 0);
  });

  it('lists the paired host as the only contacted address', async () => {
    const { host } = await openSetting('Privacy');

    await expectText(new RegExp(`^127.0.0.1:${host.port} · \\d+ requests$`));
    await expectText(/\d requests?$/, 1);
    await expectText('Paired');
  });

  it('returns to a fresh installation after Erase everything', async () => {
    const { host, device } = await openSetting('Privacy', { drafts: [FOX] });

    await pressButton('Erase everything');
    await pressButton('Erase');

    await expectText('Create on your own computer');
    expect(Object.values(device.getStoredEntries()).flatMap(Object.keys)).toEqual([]);
    expect(host.bridge.listDevices()).toHaveLength(0);
  });
});
