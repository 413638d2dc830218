/** A level is 0 to 1, or negative on Android for "follow the system setting". */
export interface Brightness {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<unknown>;
}
