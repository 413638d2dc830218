declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    getBrightness(): Promise<number>;
    setBrightness(level: number): Promise<number>;
    /** Android only. */
    getAppBrightness(): Promise<number>;
    /** Android only. */
    setAppBrightness(level: number): Promise<number>;
  };
  export default ScreenBrightness;
}
