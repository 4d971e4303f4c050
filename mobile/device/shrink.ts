import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Picture } from "../types/media";

export async function shrink(uri: string, longEdge: number, quality: number): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  // Rendered first, because only then are width and height those of the upright picture.
  const original = await context.renderAsync();
  const size = original.width >= original.height ? { width: longEdge } : { height: longEdge };
  const isTooLarge = Math.max(original.width, original.height) > longEdge;
  const image = isTooLarge ? await context.resize(size).renderAsync() : original;
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    new Set([image, original, context]).forEach((native) => native.release());
  }
}
