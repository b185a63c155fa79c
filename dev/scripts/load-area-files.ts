import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export interface AreaFile<Exports> {
  area: string;
  exports: Exports;
}

/** Loads each `<area><suffix>` file in `directory`, or only those of `selectedAreas`. */
export function loadAreaFiles<Exports>(
  directory: string,
  suffix: string,
  selectedAreas?: string[],
): AreaFile<Exports>[] {
  const areas = readdirSync(directory)
    .filter((name) => name.endsWith(suffix))
    .map((name) => name.slice(0, -suffix.length));
  const loadModule = createRequire(__filename);

  return (selectedAreas ?? areas).map((area) => {
    if (!areas.includes(area)) {
      throw new Error(`Unknown area "${area}"; expected ${areas.join(', ')}`);
    }
    return { area, exports: loadModule(path.join(directory, area + suffix)) };
  });
}
