import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { openSettings } from "expo-linking";
import { t } from "../../translations/i18n";

export const HOW_TO_ALLOW = t(
  "Chairtime may not use the camera or your photos. To allow it, open Settings, choose Chairtime, and turn on Camera and Photos. Everything else here still works.",
);
export const showSettings: (() => Promise<void>) | undefined = openSettings;

export async function isPhotoAccessDenied(): Promise<boolean> {
  const permissions = await Promise.all([
    getCameraPermissionsAsync(),
    getMediaLibraryPermissionsAsync(),
  ]);
  return permissions.some(({ status }) => status === "denied");
}
