import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { launch, rememberSignIn } from "../../../test/app";
import { photoStore } from "../storage/deviceStores";
import { saveCsv } from "./downloadCsv";
import { lendAsFile, takeBytes } from "./fileBytes";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function share(name: string, csv: string): Promise<File> {
  await saveCsv(name, csv);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test("a saved file goes to the share sheet with its type and mark, and may be saved twice", async () => {
  await share("Fall 2026/27.csv", "old");
  const file = await share("Fall 2026/27.csv", "Name\nZoë");

  expect(file.name).toBe("Fall 2026-27.csv");
  expect(Buffer.from(await file.bytes()).toString()).toBe("\uFEFFName\nZoë");
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: "text/csv",
  });
});

test("signing out deletes saved files and the pickers' copies", async () => {
  await rememberSignIn("admin");
  await launch({ link: "chairtime://app/more" });
  const signOut = await screen.findByRole("button", { name: "Sign out" });
  const saved = await share("progress.csv", "Name");
  const picked = new File(Paths.cache, "ImagePicker", "radiograph.jpg");
  picked.create({ intermediates: true });
  expect([saved.exists, picked.exists]).toEqual([true, true]);
  fireEvent.press(signOut);

  await waitFor(() =>
    expect([saved.exists, picked.exists]).toEqual([false, false]),
  );
});

test("a picked photo moves to the draft folder, and is a plain file only while it is lent", async () => {
  const picked = new File(Paths.cache, "ImagePicker", "model.jpg");
  picked.create({ intermediates: true });
  picked.write(Uint8Array.of(1, 2, 3));
  await photoStore.write("ana.model", await takeBytes(picked.uri));
  expect(picked.exists).toBe(false);
  expect([
    await photoStore.keys("ana."),
    await photoStore.keys("ben."),
  ]).toEqual([["ana.model"], []]);

  let lent = picked;
  const sending = lendAsFile(
    (await photoStore.read("ana.model"))!,
    async (uri) => {
      lent = new File(uri);
      throw new Error(`Lost after ${[...(await lent.bytes())].join()}`);
    },
  );
  await expect(sending).rejects.toThrow("Lost after 1,2,3");
  expect(lent.exists).toBe(false);

  await photoStore.remove(["ana.model", "never there"]);
  expect(await photoStore.read("ana.model")).toBeUndefined();
});
