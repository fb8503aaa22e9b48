import type { Call, EndpointName } from "@chairtime/contract";
import { announceFailure } from "../announcements";
import { request } from "../api/request";
import { saveFile } from "./saveFile";

/** Excel needs the byte order mark, which decoding a reply drops. */
export function saveCsv(fileName: string, csv: string): Promise<void> {
  return saveFile(fileName, csv.replace(/^\uFEFF?/, "\uFEFF"), "text/csv");
}

export function downloadCsv<
  Name extends Extract<EndpointName, `export${string}`>,
>(name: Name, call: Call<Name>, fileName: string): void {
  request(name, call)
    .then((csv) => saveCsv(fileName, csv as string))
    .catch(announceFailure);
}
