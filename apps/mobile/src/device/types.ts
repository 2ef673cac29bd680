import type { ImageSize, MediaType } from '@nearbrush/protocol';
import type { ComponentType, Ref } from 'react';

export interface TransportRequest {
  url: string;
  method: string;
  headers: { [name: string]: string };
  /** Lowercase hex SHA-256 of the only leaf certificate to accept. */
  certificateSha256: string;
  /** Inactivity timeout. */
  timeoutMs: number;
  bodyText?: string;
  bodyFilePath?: string;
  /** Receives a 2xx body. Any other body is returned as `bodyText`. */
  responseFilePath?: string;
}

export interface TransportResponse {
  statusCode: number;
  bodyText: string;
}

export const TRANSPORT_ERROR_CODES = [
  'timeout',
  'unreachable',
  'certificate_mismatch',
  'tls_failed',
  'file_error',
] as const;
export type TransportErrorCode = (typeof TRANSPORT_ERROR_CODES)[number];

/** HTTPS to a pinned certificate. Rejects with an error whose `code` is a `TransportErrorCode`. */
export interface Transport {
  sendRequest(request: TransportRequest): Promise<TransportResponse>;
  /** Reads the leaf certificate's fingerprint without sending a request. */
  fetchCertificateSha256(url: string, timeoutMs: number): Promise<string>;
}

/** The part of an AsyncStorage database that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
  deleteAllSecrets(): Promise<void>;
}

/** Every path is absolute and has no `file://` scheme. */
export interface FileStore {
  documentDirectory: string;
  /** Creates the directory if it is missing, and excludes it from backups. */
  createDirectory(path: string): Promise<void>;
  listFileNames(directoryPath: string): Promise<string[]>;
  getFileSizeBytes(path: string): Promise<number>;
  /** Lowercase hex. */
  getFileSha256(path: string): Promise<string>;
  /** Returns fewer than `byteCount` bytes for a shorter file. */
  readFileHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is a success. */
  deletePath(path: string): Promise<void>;
  /** The URI with which `Image` and `VideoPlayer` show the file. */
  getFileUri(path: string): string;
}

/** A temporary file that the caller owns. The size is upright, and 0 × 0 if it is undecodable. */
export interface PickedImage extends ImageSize {
  filePath: string;
}

export interface ImagePicker {
  /** Resolves to undefined when the user cancels. */
  pickImage(): Promise<PickedImage | undefined>;
}

export interface PhotoLibrary {
  saveFile(path: string, mediaType: MediaType): Promise<void>;
}

export type PermissionName = 'camera' | 'photoLibrary' | 'notifications';

export interface Permissions {
  /** Never prompts. */
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface Notifier {
  /** `channelName` is the name of the notification category in Android's settings. */
  showNotification(notification: { title: string; channelName: string }): Promise<void>;
}

export interface CodeScannerProps {
  isActive: boolean;
  /** Fires repeatedly while a QR code is in view. */
  onCodeScanned(text: string): void;
  /** Fires when there is no camera, or it cannot start. */
  onError(): void;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<PickedImage>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isActive: boolean;
  position: 'back' | 'front';
  onError(): void;
}

export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  /** `fraction` is the playback position, from 0 to 1. */
  onProgress(fraction: number): void;
  onError(): void;
}

/**
 * Everything that needs a phone. Each component fills its parent and draws no controls. The
 * cameras are mounted only after the camera permission is granted, and the video loops.
 */
export interface DeviceServices {
  /** A generic name such as "iPhone", which the bridge shows to its owner. */
  deviceName: string;
  transport: Transport;
  /** Each name is a separate database, so launch does not enumerate the keys of the assets. */
  openKeyValueStore(name: string): KeyValueStore;
  secretStore: SecretStore;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  photoLibrary: PhotoLibrary;
  permissions: Permissions;
  notifier: Notifier;
  CodeScanner: ComponentType<CodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
