import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

interface Size {
  width: number;
  height: number;
}

/** A picture from the system's picker, as a PNG that fits the box. Null when the picker is closed. */
export async function pickPicture(box: Size): Promise<(Size & { base64: string }) | null> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return null;
  const context = ImageManipulator.manipulate(picked.uri);
  // The picker's own width and height may be 0, or those before the photo is turned upright.
  const whole = await context.renderAsync();
  const scale = Math.min(1, box.width / whole.width, box.height / whole.height);
  const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  const fitted = await context.resize({ width: scaled(whole.width), height: scaled(whole.height) }).renderAsync();
  const { base64, width, height } = await fitted.saveAsync({ format: SaveFormat.PNG, base64: true });
  return { base64: base64!, width, height };
}
