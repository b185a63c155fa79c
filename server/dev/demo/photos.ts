import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { imageSize } from 'image-size';
import { type AnimalProfile, getHistorySpan } from './animal-profile.js';
import { type DemoContext, getDemoId } from './demo-context.js';

/** Returns the id of the photo record, or null when the photo directory has no such file. */
export async function addCoverPhoto(
  demo: DemoContext,
  profile: AnimalProfile,
): Promise<string | null> {
  const { photoDirectory } = demo.services;
  if (!photoDirectory || !profile.photoName) return null;
  const filePath = path.join(photoDirectory, `${profile.photoName}.jpg`);
  if (!existsSync(filePath)) return null;

  const content = await readFile(filePath);
  const { width, height } = imageSize(content);
  const remoteAssetId = getDemoId('asset', profile.name);
  const thumbnailAssetId = getDemoId('asset', `${profile.name} thumbnail`);
  await demo.services.storeAsset(remoteAssetId, content);
  await demo.services.storeAsset(thumbnailAssetId, content);
  return demo.addRecord('photo', profile.name, {
    animalId: getDemoId('animal', profile.name),
    remoteAssetId,
    thumbnailAssetId,
    takenAt: demo.getInstant(getHistorySpan(profile).lastDaysAgo + 23, 15),
    width,
    height,
  });
}
