import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { MapCamera, Size } from '@/domain/map/camera';
import type { Coordinates } from '@/domain/map/schemas';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Resolves with the local URI of a still picture. */
  takePicture(): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so several times a second. */
  onQrCode(payload: string): void;
  /** The camera could not start. */
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Fills its parent and holds the camera while mounted. */
  View: ComponentType<CameraViewProps>;
}

export interface TextRecognizer {
  recognizeLines(imageUri: string): Promise<string[]>;
}

/** The picker is open while mounted and ends with one call of `onConfirm` or `onCancel`. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface PushMessage {
  category: 'campaign' | 'chat' | 'order' | 'reminder';
  title: string;
  body: string;
  /** The route that the message opens. */
  path: string | null;
  /** True when the user tapped the system's notification, false when it arrived in the open app. */
  wasTapped: boolean;
}

export interface PushService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Null without permission, or in a build without push credentials. */
  getToken(): Promise<string | null>;
  /** Stops delivery to the token until the next `getToken`. Android needs the network for it. */
  revokeToken(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface Reminder {
  id: string;
  dueAt: number;
  title: string;
  body: string;
  path: string;
}

export interface ReminderScheduler {
  /** Makes `reminders` the only local notifications that are scheduled. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

export interface VideoViewProps {
  /** A media URL that the app has already allowed. */
  url: string;
  title: string;
  onReady(): void;
  onError(): void;
}

export interface CoarseLocation {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Accurate to a few kilometers. Never prompts, and rejects when there is no position. */
  getPosition(): Promise<Coordinates>;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** For screen readers. */
  label: string;
  /** Drawn centered on the coordinates. */
  content: ReactNode;
}

export interface MapViewProps {
  size: Size;
  camera: MapCamera;
  markers: MapMarker[];
  /** Called when a movement of the map has ended. */
  onCameraChange(camera: MapCamera): void;
  onMarkerPress(markerId: string): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Everything that depends on the device or the backend. An entry point hands it to `Root`. */
export interface Services {
  firebase: FirebaseHandles;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  createId(): string;
  camera: Camera;
  /** Null where the native module is missing. */
  textRecognizer: TextRecognizer | null;
  DatePicker: ComponentType<DatePickerProps>;
  location: CoarseLocation;
  MapView: ComponentType<MapViewProps>;
  openSystemSettings(): Promise<void>;
  /** Restarts the app if the system's time zone is no longer that of the launch. */
  reloadIfTimeZoneChanged(): void;
  /** Opens the share sheet. Resolves with false if the platform reports that it was dismissed. */
  shareText(content: { title: string; message: string }): Promise<boolean>;
  /** Opens the print dialog, which can also save a PDF. Cancelling it is not an error. */
  printHtml(html: string): Promise<void>;
  clipboard: Clipboard;
  push: PushService;
  reminders: ReminderScheduler;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  /** Origins whose videos may play although they are not HTTPS. */
  allowedMediaOrigins: string[];
}
