/** Reads the operating system's connectivity state; sends no request. */
export interface Network {
  isConnected(): Promise<boolean>;
  /** On Android, also requires that the system validated the network. */
  isInternetReachable(): Promise<boolean>;
}
