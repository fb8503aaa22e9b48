import { t } from "../../translations/i18n";

export const HOW_TO_ALLOW = t(
  "This browser blocks the camera for Chairtime. To allow it, open the site settings beside the address and allow Camera. You can still choose a file, and everything else here works.",
);
export const showSettings: (() => Promise<void>) | undefined = undefined;

/** The picker library reports every permission as granted on the web. Not every browser can be asked. */
export async function isPhotoAccessDenied(): Promise<boolean> {
  const permission = await navigator.permissions
    ?.query({ name: "camera" })
    .catch(() => undefined);
  return permission?.state === "denied";
}
