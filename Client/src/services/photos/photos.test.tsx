// The libraries' own JavaScript runs here. Only the native modules beneath it are stood in for.
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, UploadType } from "expo-file-system";
import type { ImagePickerResult, PermissionResponse } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { readFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import axios from "axios";
import { launch, rememberSignIn } from "../../../test/app";
import { request } from "../api/request";

const PICTURE = join(__dirname, "../../../public/logo/icon.png");

function nativeModuleOf(library: string, file: string) {
  return jest.requireActual(join(dirname(require.resolve(library)), file))
    .default;
}

const picker = nativeModuleOf("expo-image-picker", "ExponentImagePicker");
const uploader = nativeModuleOf("expo-file-system", "ExpoFileSystem")
  .FileSystemUploadTask.prototype;

const PICKED: ImagePickerResult = {
  canceled: false,
  assets: [
    {
      uri: "file:///cache/model.png",
      fileName: "model.png",
      mimeType: "image/png",
      width: 512,
      height: 512,
    },
  ],
};

beforeEach(async () => {
  jest
    .spyOn(File.prototype, "bytes")
    .mockResolvedValue(await readFile(PICTURE));
});

interface NativeOptions {
  httpMethod: string;
  headers: Record<string, string>;
  fieldName: string;
  parameters: Record<string, string>;
}

/** Sends those bytes as the system's uploader does, which answers with any status and a body of text. */
const sending =
  (bytes: Buffer) =>
  async (
    url: string,
    _: unknown,
    { httpMethod, headers, fieldName, parameters }: NativeOptions,
  ) => {
    const part = (name: string) =>
      `--part\r\nContent-Disposition: form-data; name="${name}"`;
    const { status, data } = await axios.request({
      url,
      method: httpMethod,
      headers: {
        ...headers,
        "Content-Type": "multipart/form-data; boundary=part",
      },
      data: Buffer.concat([
        ...Object.entries(parameters).map(([name, value]) =>
          Buffer.from(`${part(name)}\r\n\r\n${value}\r\n`),
        ),
        Buffer.from(`${part(fieldName)}; filename="model.png"\r\n\r\n`),
        bytes,
        Buffer.from("\r\n--part--\r\n"),
      ]),
      responseType: "text",
      validateStatus: null,
    });
    return { status, body: data, headers: {} };
  };

function answerPermissions(status: "granted" | "denied"): void {
  const granted = status === "granted";
  const answer = {
    status,
    granted,
    canAskAgain: granted,
    expires: "never",
  } as PermissionResponse;
  for (const method of [
    "getCameraPermissionsAsync",
    "getMediaLibraryPermissionsAsync",
    "requestCameraPermissionsAsync",
  ])
    picker[method].mockResolvedValue(answer);
}

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));

async function openPicker(): Promise<string> {
  await rememberSignIn("student");
  const { id } = (
    await request("listCases", { query: { status: "in_treatment" } })
  ).items[0]!;
  await launch({ link: `chairtime://app/cases/${id}` });
  await press("Add photo");
  return id;
}

test("a photo goes by the system's uploader, shows why it failed, and arrives once when tried again", async () => {
  answerPermissions("granted");
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  const send = sending(await readFile(PICTURE));
  const start = jest
    .spyOn(uploader, "start")
    .mockImplementationOnce(sending(Buffer.from("No picture")) as never)
    .mockImplementationOnce((async (...call: Parameters<typeof send>) => {
      await send(...call);
      throw new Error("The network connection was lost.");
    }) as never)
    .mockImplementationOnce(send as never);
  const caption = `Model ${crypto.randomUUID()}`;
  const id = await openPicker();
  async function upload(): Promise<void> {
    await press("Library");
    fireEvent.changeText(
      await screen.findByLabelText("Caption of photo 1"),
      caption,
    );
    await press("Add 1 photo");
  }
  await upload();

  await screen.findByText(/model.png was not added.*JPEG/);
  await press("Discard");
  await press("Add photo");
  await upload();
  await screen.findByText(/model.png was not added.*cannot be reached/);
  await press("Try again");
  await waitFor(() => expect(start).toHaveBeenCalledTimes(3));
  await waitFor(() => expect(screen.queryByText(/model.png/)).toBeNull());

  expect(await screen.findByText(caption)).toBeOnTheScreen();
  expect(start).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/attachments$/),
    expect.objectContaining({ uri: "file:///cache/model.png" }),
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      sessionType: "foreground",
    }),
  );
  const { attachments } = await request("getCase", { id });
  expect(attachments.filter((each) => each.caption === caption)).toHaveLength(
    1,
  );
});

test("a denied camera is explained with a way to Settings, until it is allowed", async () => {
  answerPermissions("denied");
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  await openPicker();
  await screen.findByText(/open Settings, choose Chairtime/);
  await press("Camera");
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  answerPermissions("granted");
  await press("Camera");
  await screen.findByLabelText("Caption of photo 1");
  expect(screen.queryByText(/open Settings, choose Chairtime/)).toBeNull();
});
