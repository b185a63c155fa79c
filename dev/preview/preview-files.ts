import { deviceFiles } from '@/services/device/device-files';
import type { Files } from '@/services/files';

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** The picker works in a browser. Its files and the media files are read through their URLs. */
export const previewFiles: Files = {
  pickFiles: deviceFiles.pickFiles,
  readBytes,
  async readDataUri(uri, contentType) {
    const characters = Array.from(await readBytes(uri), (byte) => String.fromCharCode(byte));
    return `data:${contentType};base64,${btoa(characters.join(''))}`;
  },
};
