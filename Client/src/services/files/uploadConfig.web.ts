import type { AxiosRequestConfig } from "axios";
import type { PickedFile, Upload } from "./pickedFile";

export async function uploadConfig(
  file: PickedFile,
  fields: Record<string, string>,
  onProgress: Upload["onProgress"],
): Promise<AxiosRequestConfig> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append("file", await (await fetch(file.uri)).blob(), file.name);
  return {
    data,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}
