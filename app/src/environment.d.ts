/** Expo types environment variables as `any`. This restores the stricter type. */
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
