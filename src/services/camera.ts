/** A picked image in the system's cache, with its original size and metadata. */
export interface PickedImage {
  uri: string;
  takenAt: string | null;
}

/** JPEG files in the system's cache, without metadata. */
export interface PreparedPhoto extends PickedImage {
  thumbnailUri: string;
  width: number;
  height: number;
}

/** The camera and the photo library. A cancelled picker resolves to no images. */
export interface Camera {
  /** Asks if the system still allows asking, and resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  takePhoto(): Promise<PickedImage[]>;
  /** Opens the system's picker, which needs no permission. */
  choosePhotos(selectionLimit: number): Promise<PickedImage[]>;
  /** Rejects when the file is not a readable image. */
  preparePhoto(image: PickedImage): Promise<PreparedPhoto>;
}
