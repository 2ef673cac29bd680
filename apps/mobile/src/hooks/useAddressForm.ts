import {
  type AddressErrorCode,
  DEFAULT_PORT,
  formatBaseUrl,
  parseHostAddress,
  parsePort,
} from '@nearbrush/protocol';
import { useState } from 'react';

interface AddressFields {
  address: string;
  port: string;
}

/** After a commit, exactly one of `baseUrl` and `errorCode` is set. An edit clears both. */
interface AddressState extends AddressFields {
  baseUrl?: string;
  errorCode?: AddressErrorCode;
}

export type AddressForm = ReturnType<typeof useAddressForm>;

/** The address is parsed on commit alone, because a partly typed one names another machine. */
export function useAddressForm(initialBaseUrl: string | undefined) {
  const emptyFields = { address: '', port: String(DEFAULT_PORT) };
  const [state, setState] = useState<AddressState>(
    initialBaseUrl ? parseFields({ ...emptyFields, address: initialBaseUrl }) : emptyFields,
  );

  function editFields(changes: Partial<AddressFields>) {
    setState(({ address, port }) => ({ address, port, ...changes }));
  }

  /** Returns the base URL, or undefined after showing an error. */
  function commitFields() {
    const parsedState = parseFields(state);
    setState(parsedState);
    return parsedState.baseUrl;
  }

  return { ...state, editFields, commitFields };
}

function parseFields({ address, port }: AddressFields): AddressState {
  const parsed = parseHostAddress(address);
  if (!parsed.isValid) return { address, port, errorCode: parsed.errorCode };
  const portNumber = parsed.port ?? parsePort(port);
  if (portNumber === undefined) return { address, port, errorCode: 'port_invalid' };
  return {
    address: parsed.hostname,
    port: String(portNumber),
    baseUrl: formatBaseUrl(parsed.hostname, portNumber),
  };
}
