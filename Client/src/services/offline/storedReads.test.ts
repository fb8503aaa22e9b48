import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  openStoredReads,
  STORED_LIMITS,
  storedReads,
  wipeStoredReads,
} from "./storedReads";

const [KEY, OTHER_KEY] = ["a".repeat(64), "b".repeat(64)];

async function onDevice() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

beforeEach(async () => {
  await wipeStoredReads();
  openStoredReads(KEY);
});

test("a read comes back whole, and neither its name nor its text is stored in the clear", async () => {
  const data = { complaint: "Zahnweh – 歯 🦷" };
  await storedReads().keep("search Zahnweh", data);
  expect((await storedReads().recall("search Zahnweh")).data).toEqual(data);
  const [[key, value]] = await onDevice();
  expect(`${key} ${Buffer.from(value, "base64")}`).not.toContain("Zahnweh");

  openStoredReads(OTHER_KEY);
  expect(await storedReads().recall("search Zahnweh")).toBeUndefined();
});

test("a cache of many megabytes still loads, keeps to its bound, and has no value near Android's 2 MB", async () => {
  const page = "x".repeat(STORED_LIMITS.bytesEach - 2);
  let now = Date.now();
  const clock = jest.spyOn(Date, "now").mockImplementation(() => now++);
  for (let index = 0; index < 12; index++)
    await storedReads().keep(`page ${index}`, page);
  await storedReads().keep("too large", `${page}x`);
  clock.mockRestore();

  openStoredReads(KEY);
  const kept = [];
  for (let index = 0; index < 12; index++)
    if ((await storedReads().recall(`page ${index}`))?.data === page)
      kept.push(index);
  expect(kept).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(await storedReads().recall("too large")).toBeUndefined();
  expect(
    Math.max(...(await onDevice()).map(([, value]) => value.length)),
  ).toBeLessThan(1_100_000);
});

test("evicting a record takes the lists that show it", async () => {
  const reads = storedReads();
  await reads.keep("case", { id: "lost" });
  await reads.keep("list", [{ id: "lost" }, { id: "kept" }]);
  await reads.keep("other", { id: "kept" });
  await reads.evict("case", "lost");
  expect(await onDevice()).toHaveLength(1);
  expect((await reads.recall("other")).data).toEqual({ id: "kept" });
});

test("an answer that arrives after the sign-out is not stored", async () => {
  const reads = storedReads();
  await reads.keep("home", {});
  await wipeStoredReads();
  await reads.keep("late", {});
  expect(await onDevice()).toEqual([]);
});
