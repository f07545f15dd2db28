const built = process.env.EXPO_PUBLIC_SERVER_URL;

/** Set at build time. Null keeps the app local. */
export const serverAddress: string | null = built?.startsWith('https://')
  ? built.replace(/\/+$/, '')
  : null;
