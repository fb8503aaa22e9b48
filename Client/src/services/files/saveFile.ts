import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { OWN_SCRATCH } from "./scratchFiles";

export async function saveFile(
  name: string,
  text: string,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, OWN_SCRATCH, name.replaceAll("/", "-"));
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
