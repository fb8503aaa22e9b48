import { Directory, Paths } from "expo-file-system";
import { useSignIn } from "../signIn";

export const OWN_SCRATCH = "Scratch";

/** The pickers, the uploader and the share sheet leave plain copies in these folders. */
const FOLDERS = [
  "ImagePicker",
  "ImageManipulator",
  "DocumentPicker",
  "uploads",
  OWN_SCRATCH,
];

function deleteScratchFiles(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Deletes them at every start and whenever the user changes. */
export function sweepScratchFiles(): () => void {
  return useSignIn.subscribe(({ token }, before) => {
    try {
      if (token !== before.token) deleteScratchFiles();
    } catch {
      // A file that is in use goes next time, and must not stop a sign-out.
    }
  });
}
