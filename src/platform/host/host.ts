/** What the app needs from the phone or desktop program that it runs in. */
export interface Host {
  /** Names this workspace's database and settings, so that two folders never mix. */
  workspaceId(): Promise<string>;
}
