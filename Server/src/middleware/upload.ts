import { LIMITS } from "@chairtime/contract";
import type { FastifyRequest } from "fastify";
import { Problem, refused } from "../utils/problem";

export const UPLOAD_LIMITS = {
  fileSize: LIMITS.uploadBytes,
  files: 1,
  fields: 10,
  fieldSize: 4096,
  parts: 11,
};

/** The fields and the one file of a multipart request, in whichever order they come. */
export async function readUpload(
  request: FastifyRequest,
): Promise<{ body: unknown; file: Uint8Array }> {
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.isMultipart() ? request.parts() : []) {
      if (part.type === "file") file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if ((error as { code?: string }).code === "FST_REQ_FILE_TOO_LARGE")
      throw refused("too_large", "This file is larger than 10 MB.", "file");
    throw new Problem(
      400,
      "bad_request",
      "This upload is broken, or has too many parts.",
    );
  }
  if (!file?.length)
    throw refused(
      "invalid",
      file ? "This file is empty." : "Choose a file.",
      "file",
    );
  return { body: Object.fromEntries(fields), file };
}
