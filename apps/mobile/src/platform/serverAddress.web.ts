export const serverAddress: string | null = location.origin;
