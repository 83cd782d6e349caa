export function KeepIdCards(): null {
  return null;
}
