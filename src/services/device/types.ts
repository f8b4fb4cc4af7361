export type HapticEffect = 'impact' | 'success';

export interface Device {
  platform: 'ios' | 'android';
  createUuid(): string;
  /** BCP-47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegionCode(): string | null;
  openUrl(url: string): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  /** Disables the auto-lock until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Returns the function that removes `listener`. */
  addForegroundListener(
    listener: (isInForeground: boolean) => void,
  ): () => void;
  /** Android's back button. The newest listener runs first and returns true to consume the press. */
  addBackButtonListener(listener: () => boolean): () => void;
}
