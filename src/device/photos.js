import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { AppError } from "@/errors/AppError";
import { getScaledWidth } from "@/rules/attachments";

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ["images"] };

function toPickedFile({ canceled, assets }) {
  return canceled ? null : { path: assets[0].uri };
}

// The pickers resolve to `{ path }` of a temporary file, or null on cancel.
export const photos = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError("cameraDenied");
    return toPickedFile(await launchCameraAsync(PICKER_OPTIONS));
  },

  // The system picker runs out of process and needs no permission.
  pickPhoto: async () => toPickedFile(await launchImageLibraryAsync(PICKER_OPTIONS)),

  // Scales the image down and encodes it as a new JPEG without metadata. Resolves to its path.
  async encodeImage(path) {
    const manipulator = ImageManipulator.manipulate(path);
    const nativeObjects = [manipulator];
    try {
      const original = await manipulator.renderAsync();
      nativeObjects.push(original);
      const scaled = await manipulator.resize({ width: getScaledWidth(original) }).renderAsync();
      nativeObjects.push(scaled);
      const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return uri;
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
