// Photo picker stand-in on a file input. Like the phone's picker, it scales the image down.
import type { PhotoAdapter, PhotoResult } from '../../src/services/device';

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function convertToJpeg(file: File, maxSidePixels: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export const photo: PhotoAdapter = {
  async pickPhoto({ maxSidePixels }): Promise<PhotoResult> {
    const file = await chooseImageFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      const jpeg = await convertToJpeg(file, maxSidePixels);
      const uri = URL.createObjectURL(jpeg);
      return {
        status: 'picked',
        photo: { uri, name: 'photo.jpg', type: jpeg.type },
        sizeBytes: jpeg.size,
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
  async appendToFormData(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },
};
