import { Solway_700Bold } from '@expo-google-fonts/solway/700Bold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { Asset } from 'expo-asset';

import type { Files } from '../files';

const PRINT_FONTS = { Solway_700Bold, SpaceMono_700Bold };

export async function loadFontCss(files: Files): Promise<string> {
  const rules = Object.entries(PRINT_FONTS).map(async ([family, moduleId]) => {
    const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
    const dataUri = await files.readDataUri(localUri ?? uri, 'font/ttf');
    return `@font-face { font-family: ${family}; font-weight: 400 700; src: url(${dataUri}); }`;
  });
  return (await Promise.all(rules)).join('\n');
}
