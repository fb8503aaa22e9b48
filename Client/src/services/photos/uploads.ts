import { Mutex } from "async-mutex";
import { create } from "zustand";
import { ApiError } from "../api/apiError";
import { sendWrite } from "../api/useWrite";
import { useSignIn } from "../signIn";
import type { PickedPhoto } from "./pickPhotos";

interface PhotoTarget {
  caseId: string;
  entryId?: string;
}

export interface PhotoUpload extends PickedPhoto, PhotoTarget {
  share: number;
  failure?: string;
  /** The file itself was refused, so trying again cannot help. */
  hopeless?: boolean;
}

/** Outside any screen, so that an upload goes on while the student moves to the next thing. */
export const useUploads = create<{ uploads: PhotoUpload[] }>(() => ({
  uploads: [],
}));

useSignIn.subscribe(
  ({ token }, before) =>
    token !== before.token && useUploads.setState({ uploads: [] }),
);

const oneAtATime = new Mutex();

function update(key: string, changes: Partial<PhotoUpload>): void {
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.map((each) =>
      each.key === key ? { ...each, ...changes } : each,
    ),
  }));
}

export function discardUpload(key: string): void {
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.filter((each) => each.key !== key),
  }));
}

async function send(key: string): Promise<void> {
  const upload = useUploads.getState().uploads.find((each) => each.key === key);
  if (!upload) return;
  const { caseId, entryId, caption, file } = upload;
  try {
    await sendWrite(
      "addAttachment",
      {
        body: { ownerType: "case", ownerId: caseId, entryId, caption },
        file,
        onProgress: (share) => update(key, { share }),
      },
      key,
    );
    discardUpload(key);
  } catch (error) {
    // An entry that was signed in the meantime takes no more photos, so a retry puts this one on the case.
    update(key, {
      failure: (error as Error).message,
      hopeless: error instanceof ApiError && "file" in error.errors,
      ...(error instanceof ApiError &&
        error.code === "entry_locked" && { entryId: undefined }),
    });
  }
}

export function retryUpload(key: string): void {
  update(key, { share: 0, failure: undefined });
  void oneAtATime.runExclusive(() => send(key));
}

export function startUploads(photos: PickedPhoto[], target: PhotoTarget): void {
  useUploads.setState(({ uploads }) => ({
    uploads: [
      ...uploads,
      ...photos.map((photo) => ({ ...photo, ...target, share: 0 })),
    ],
  }));
  for (const { key } of photos) retryUpload(key);
}
