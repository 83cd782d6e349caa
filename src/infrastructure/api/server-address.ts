/** The backend's origin, set when the app is built. A release build accepts only HTTPS. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!address)
    throw new Error(
      'This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.',
    );
  if (!__DEV__ && !address.startsWith('https://'))
    throw new Error(
      'A release build needs an https:// address in EXPO_PUBLIC_API_URL.',
    );
  return address;
}
