import { LIMITS } from "@chairtime/contract";
import { ImageManipulator } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { pickPhotos } from "./pickPhotos";

jest.mock("expo-image-picker");

const image = {
  saveAsync: jest.fn(async () => ({ uri: "file:///converted.jpg" })),
  release: jest.fn(),
};
const editing = {
  resize: jest.fn(),
  renderAsync: async () => image,
  release: jest.fn(),
};

async function uriAfterPicking(
  asset: Partial<ImagePickerAsset>,
): Promise<string | undefined> {
  jest.clearAllMocks();
  jest.spyOn(ImageManipulator, "manipulate").mockReturnValue(editing as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///picked", width: 3024, height: 4032, ...asset }],
  });
  const photos = await pickPhotos("library");
  return photos === "denied" ? undefined : photos[0]?.file.uri;
}

test.each(["image/heic", "image/heif"])(
  "%s becomes a JPEG of the same size, and its memory is freed",
  async (mimeType) => {
    expect(await uriAfterPicking({ mimeType })).toBe("file:///converted.jpg");
    expect(image.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: "jpeg" }),
    );
    expect(editing.resize).not.toHaveBeenCalled();
    for (const { release } of [image, editing])
      expect(release).toHaveBeenCalled();
  },
);

test("a picture past the limit is shrunk along its longer side", async () => {
  await uriAfterPicking({
    mimeType: "image/jpeg",
    fileSize: LIMITS.uploadBytes + 1,
    width: 6048,
    height: 8064,
  });
  expect(editing.resize).toHaveBeenCalledWith({ height: 4096 });
});

test.each([
  ["a JPEG within the limit", { mimeType: "image/jpeg" }],
  [
    "a HEIC that iOS cannot read",
    { mimeType: "image/heic", width: 0, height: 0 },
  ],
  [
    "a HEIC that Android cannot read",
    { mimeType: "image/heic", width: -1, height: -1 },
  ],
])("%s goes as it is", async (_, asset) =>
  expect(await uriAfterPicking(asset)).toBe("file:///picked"),
);
