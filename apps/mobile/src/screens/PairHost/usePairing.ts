import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Runs `pair`, then replaces the pairing screens with the status of the host whose id it returns. */
export function usePairing<Input>(pair: (input: Input) => Promise<string>) {
  const navigation = useNavigation();
  return useAsyncAction(async (input: Input) => {
    const hostId = await pair(input);
    navigation.reset({
      index: 1,
      routes: [{ name: 'Main' }, { name: 'HostStatus', params: { hostId } }],
    });
  });
}
