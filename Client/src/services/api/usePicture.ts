import { useQuery } from "@tanstack/react-query";
import type { Reading } from "./reads";
import { request } from "./request";

const KEPT_MS = { getThumbnail: 10 * 60_000, getPicture: 30_000 };

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Fetched with the bearer token and kept in memory, so that no image cache on a shared device holds it. */
export function usePicture(
  size: keyof typeof KEPT_MS,
  id: string,
): Reading<string> {
  return useQuery({
    queryKey: [size, id],
    queryFn: async ({ signal }) =>
      toDataUri((await request(size, { id }, { signal })) as unknown as Blob),
    staleTime: "static",
    gcTime: KEPT_MS[size],
  });
}
