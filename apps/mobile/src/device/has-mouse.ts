export function hasMouse(): boolean {
  return false;
}
