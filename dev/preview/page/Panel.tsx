import type { JobErrorCode } from '@nearbrush/protocol';
import { useId, useState } from 'react';

import type { PermissionName } from '../../../apps/mobile/src/device/types';
import { HARDWARE_PRESETS, type HostSettings } from '../hostSettings';
import { rpc } from './apiClient';

const HARDWARE_OPTIONS = Object.fromEntries(
  Object.keys(HARDWARE_PRESETS).map((name) => [name, name]),
) as Record<HostSettings['hardwarePreset'], string>;
const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['photoLibrary', 'Photo library'],
  ['notifications', 'Notifications'],
];
const JOB_FAULT_LABELS: [JobErrorCode, string][] = [
  ['out_of_memory', 'Out of memory'],
  ['model_download_failed', 'Download fails'],
  ['engine_error', 'Engine error'],
];
const FAULTS = [
  ...JOB_FAULT_LABELS.map(([code, label]) => ({ label, injectFault: () => rpc.failNextJob(code) })),
  { label: 'Lost response', injectFault: () => rpc.dropNextResponse('POST /v1/jobs') },
];

const { address, pin, securityCode, settings } = await rpc.getHostInfo();
const permissions = await Promise.all(
  PERMISSION_LABELS.map(async ([name, label]) => ({
    name,
    label,
    state: await rpc.getPermission(name),
  })),
);

interface SelectRowProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  defaultValue: Value;
  onChange(value: Value): void;
}

function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { label, options, defaultValue, onChange } = props;
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        defaultValue={defaultValue}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}

/** Also returns the app to the foreground, which makes it read the host's status at once. */
async function updateHostSettings(changes: Parameters<typeof rpc.updateHostSettings>[0]) {
  await rpc.updateHostSettings(changes);
  document.querySelector('iframe')?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
}

function FaultButtons() {
  const [injectedLabel, setInjectedLabel] = useState<string>();
  return (
    <div className="faults">
      {FAULTS.map(({ label, injectFault }) => (
        <button key={label} onClick={() => injectFault().then(() => setInjectedLabel(label))}>
          {label}
        </button>
      ))}
      <p role="status">Each applies once. {injectedLabel && `Last set: ${injectedLabel}.`}</p>
    </div>
  );
}

export function Panel() {
  return (
    <>
      <h1>Nearbrush preview</h1>
      <p>The real app, with a fake phone and a fake host. Reload the page to relaunch it.</p>
      <section>
        <h2>Fake host</h2>
        <div className="row">
          Address <code>{address}</code>
        </div>
        <div className="row">
          PIN <code>{pin}</code>
        </div>
        <div className="row">
          Security code <code>{securityCode}</code>
        </div>
        <SelectRow
          label="Hardware"
          options={HARDWARE_OPTIONS}
          defaultValue={settings.hardwarePreset}
          onChange={(hardwarePreset) => updateHostSettings({ hardwarePreset })}
        />
        <SelectRow
          label="Connection"
          options={{ none: 'Online', refuse: 'Offline', stall: 'Not responding' }}
          defaultValue={settings.connectionFault}
          onChange={(connectionFault) => updateHostSettings({ connectionFault })}
        />
        <SelectRow
          label="Queue"
          options={{ running: 'Running', paused: 'Paused' }}
          defaultValue={settings.workerState}
          onChange={(workerState) => updateHostSettings({ workerState })}
        />
      </section>
      <section>
        <h2>Fault for the next job</h2>
        <FaultButtons />
      </section>
      <section>
        <h2>Phone permissions</h2>
        {permissions.map(({ name, label, state }) => (
          <SelectRow
            key={name}
            label={label}
            options={{ undetermined: 'Allow when asked', granted: 'Allowed', denied: 'Denied' }}
            defaultValue={state}
            onChange={(nextState) => rpc.setPermission(name, nextState)}
          />
        ))}
      </section>
    </>
  );
}
