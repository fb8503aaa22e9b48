import { LIMITS } from "@chairtime/contract";
import { ImageManipulator } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { readBytes } from "../files/fileBytes";
import { pickPhotos } from "./pickPhotos";

jest.mock("expo-image-picker");
jest.mock("../files/fileBytes");

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const HEIC = new TextEncoder().encode("\0\0\0\x18ftypheic");

const image = {
  saveAsync: jest.fn(async () => ({ uri: "file:///converted.jpg" })),
  release: jest.fn(),
};
const editing = {
  resize: jest.fn(),
  renderAsync: async () => image,
  release: jest.fn(),
};

/** Where the photo is, or why it was left out. */
async function afterPicking(
  asset: Partial<ImagePickerAsset>,
  bytes: Uint8Array = JPEG,
): Promise<string | undefined> {
  jest.clearAllMocks();
  jest.mocked(readBytes).mockResolvedValue(bytes);
  jest.spyOn(ImageManipulator, "manipulate").mockReturnValue(editing as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///picked", width: 3024, height: 4032, ...asset }],
  });
  const picked = await pickPhotos("library");
  return picked === "denied"
    ? undefined
    : (picked.photos[0]?.file.uri ?? picked.refusals[0]);
}

test.each(["image/heic", "image/heif"])(
  "%s becomes a JPEG of the same size, and its memory is freed",
  async (mimeType) => {
    expect(await afterPicking({ mimeType })).toBe("file:///converted.jpg");
    expect(image.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: "jpeg" }),
    );
    expect(editing.resize).not.toHaveBeenCalled();
    for (const { release } of [image, editing])
      expect(release).toHaveBeenCalled();
  },
);

test("a picture past the limit is shrunk along its longer side", async () => {
  await afterPicking({
    mimeType: "image/jpeg",
    fileSize: LIMITS.uploadBytes + 1,
    width: 6048,
    height: 8064,
  });
  expect(editing.resize).toHaveBeenCalledWith({ height: 4096 });
});

test("a JPEG within the limit goes as it is", async () =>
  expect(await afterPicking({ mimeType: "image/jpeg" })).toBe(
    "file:///picked",
  ));

test.each([
  [
    "a HEIC that iOS cannot read",
    { mimeType: "image/heic", width: 0, height: 0 },
  ],
  [
    "a HEIC that Android cannot read",
    { mimeType: "image/heic", width: -1, height: -1 },
  ],
  ["another kind of file that is named as a JPEG", { mimeType: "image/jpeg" }],
])("%s is left out", async (_, asset) =>
  expect(await afterPicking(asset, HEIC)).toBe(
    "photo.jpg was left out. It is not a JPEG or PNG.",
  ),
);

test("a picture past the limit that cannot be shrunk is left out", async () => {
  const bytes = new Uint8Array(LIMITS.uploadBytes + 1);
  bytes.set(JPEG);
  expect(await afterPicking({ fileSize: bytes.length, width: 0 }, bytes)).toBe(
    "photo.jpg was left out. It is larger than 10 MB.",
  );
});
