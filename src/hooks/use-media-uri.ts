/** The local URI of a media file, or `null` until this device has it. */
export function useMediaUri(_assetId: string | null): string | null {
  return null;
}
