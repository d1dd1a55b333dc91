import type { ComponentType, Ref } from 'react';

import type { MediaKind } from '@/lib/database/schema';

/** A temporary JPEG file with no EXIF data. The caller moves or deletes it. */
export interface JpegFile {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface PhotoSource {
  kind: 'photo';
  uri: string;
}

export interface VideoSource {
  kind: 'video';
  uri: string;
  /** Null if the system could not read it. */
  durationS: number | null;
}

/** A temporary file from the camera or the photo library. */
export type MediaSource = PhotoSource | VideoSource;

export interface PickMediaOptions {
  allowsVideos: boolean;
  selectionLimit: number;
}

export interface MediaPicker {
  /** Opens the system photo picker, which needs no permission. Returns [] if the user cancels. */
  pickMedia: (options: PickMediaOptions) => Promise<MediaSource[]>;
  /** Returns, once, the result of a pick during which Android destroyed the activity; else []. */
  getPendingMedia: () => Promise<MediaSource[]>;
}

export type PermissionName = 'camera' | 'microphone';

export interface DevicePermissions {
  /** Returns whether `name` is granted. It never prompts. */
  hasPermission: (name: PermissionName) => Promise<boolean>;
  /** Prompts if the system still allows a prompt, and returns whether `name` is granted. */
  requestPermission: (name: PermissionName) => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto: () => Promise<string>;
  /** Records until `stopRecording` or `maxDurationS`, then returns the URI of a temporary file. */
  recordVideo: (maxDurationS: number) => Promise<string>;
  stopRecording: () => void;
}

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraViewProps {
  /** The handle is usable after `onReady`. */
  ref: Ref<CameraHandle>;
  /** Remount the view to change `mode`, `facing` or `isMuted`. */
  mode: MediaKind;
  facing: CameraFacing;
  isMuted: boolean;
  /** In video mode, 'on' lights the torch. */
  flashMode: FlashMode;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface MediaServices {
  /** Re-encodes the image at `uri` with a long edge of at most `maxEdgePx`. It keeps the source. */
  resizePhoto: (uri: string, maxEdgePx: number) => Promise<JpegFile>;
  /** Encodes the first frame of the video at `uri` with a long edge of at most `maxEdgePx`. */
  extractVideoFrame: (uri: string, maxEdgePx: number) => Promise<JpegFile>;
  mediaPicker: MediaPicker;
  devicePermissions: DevicePermissions;
  CameraView: ComponentType<CameraViewProps>;
}
