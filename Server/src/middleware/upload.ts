import { LIMITS, MINUTE_MS } from "@chairtime/contract";
import type { FastifyRequest } from "fastify";
import { Problem, refused } from "../utils/problem";
import { inTurns, inTurnsByKey } from "../utils/turns";

export const UPLOAD_LIMITS = {
  fileSize: LIMITS.uploadBytes,
  files: 1,
  fields: 10,
  fieldSize: 4096,
  parts: 11,
};

const ARRIVAL_MS = 3 * MINUTE_MS;

// An upload that waits is not read, so it holds no memory. One account cannot take every turn.
const processTurn = inTurns(32);
const accountTurn = inTurnsByKey(4);

function broken(): Problem {
  return new Problem(
    400,
    "bad_request",
    "This upload is broken, or has too many parts.",
  );
}

/** The fields and the one file of a multipart request, in whichever order they come. */
async function readUpload(
  request: FastifyRequest,
): Promise<{ body: unknown; file: Uint8Array }> {
  // Its sender may have left while it waited, and then no end would ever come.
  if (request.raw.destroyed) throw broken();
  const deadline = setTimeout(() => request.raw.destroy(), ARRIVAL_MS);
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
    throw broken();
  } finally {
    clearTimeout(deadline);
  }
  if (!file?.length)
    throw refused(
      "invalid",
      file ? "This file is empty." : "Choose a file.",
      "file",
    );
  return { body: Object.fromEntries(fields), file };
}

/** Reads the upload in its turn, and keeps the turn while `use` has the file. */
export function withUpload<Result>(
  request: FastifyRequest,
  use: (body: unknown, file: Uint8Array) => Promise<Result>,
): Promise<Result> {
  return accountTurn(request.caller?.accountId, () =>
    processTurn(async () => {
      const { body, file } = await readUpload(request);
      return use(body, file);
    }),
  );
}
