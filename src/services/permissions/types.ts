export type Permission = 'microphone' | 'speechRecognition' | 'camera';

/** A permission that the platform does not require is always granted. */
export interface Permissions {
  /** Never prompts. */
  isGranted(permission: Permission): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to whether `permission` is granted. */
  requestPermission(permission: Permission): Promise<boolean>;
  openSettings(): Promise<void>;
}
