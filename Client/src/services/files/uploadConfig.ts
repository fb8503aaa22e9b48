import axios, { AxiosError, type AxiosRequestConfig } from "axios";
import { File, UploadType } from "expo-file-system";
import type { PickedFile, Upload } from "./pickedFile";

/** The file goes from disk by the system's own uploader, since Expo's fetch refuses React Native's `{uri}` form parts. */
export async function uploadConfig(
  file: PickedFile,
  fields: Record<string, string>,
  onProgress: Upload["onProgress"],
): Promise<AxiosRequestConfig> {
  return {
    data: undefined,
    async adapter(config) {
      const headers = Object.entries(config.headers.toJSON(true)).filter(
        ([name]) => name.toLowerCase() !== "content-type",
      );
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), config.timeout);
      const { status, body } = await new File(file.uri)
        .upload(axios.getUri(config), {
          uploadType: UploadType.MULTIPART,
          // In the default, background session, iOS waits for a network instead of failing, and outlives the sign-in.
          sessionType: "foreground",
          fieldName: "file",
          parameters: fields,
          headers: Object.fromEntries(headers) as Record<string, string>,
          signal: abort.signal,
          onProgress: ({ bytesSent, totalBytes }) =>
            onProgress?.(bytesSent / totalBytes),
        })
        .catch((error: Error) =>
          Promise.reject(
            new AxiosError(
              error.message,
              abort.signal.aborted ? "ETIMEDOUT" : "ERR_NETWORK",
              config,
            ),
          ),
        )
        .finally(() => clearTimeout(timer));
      const response = {
        status,
        statusText: "",
        data: body,
        headers: {},
        config,
      };
      if (status >= 300)
        throw new AxiosError(
          "Upload refused",
          "ERR_BAD_RESPONSE",
          config,
          undefined,
          response,
        );
      return response;
    },
  };
}
