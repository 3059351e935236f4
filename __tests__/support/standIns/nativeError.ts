export const nativeError = (code: string, message = code) =>
  Object.assign(new Error(message), { code });
