import type { JobKind } from '@nearbrush/protocol';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AssetFilter } from '../utils/assets';

export type CreateTabParams = Record<JobKind, undefined>;

export type MainTabParams = {
  Create: NavigatorScreenParams<CreateTabParams> | undefined;
  Queue: undefined;
  Gallery: undefined;
  Settings: undefined;
};

/** The draft field that receives a chosen image. */
export interface DraftSlot {
  kind: JobKind;
  field: 'sourceAssetId' | 'referenceAssetId';
}

export type CameraProblem = 'declined' | 'unavailable';

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  PairHost: { baseUrl?: string } | undefined;
  ScanCode: { baseUrl?: string };
  ManualPairing: { baseUrl?: string; cameraProblem?: CameraProblem };
  HostStatus: { hostId: string };
  HostEditor: { hostId: string };
  SourcePicker: DraftSlot;
  Camera: DraftSlot;
  AssetDetail: { assetId: string; filter?: AssetFilter };
  ImageViewer: { assetId: string };
  IterationTree: { assetId: string };
  Export: { assetIds: string[] };
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types useNavigation.
    interface RootParamList extends RootStackParams {}
  }
}
