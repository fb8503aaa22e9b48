import { serverAddress } from "./serverAddress";

const STAND_IN = process.env.EXPO_PUBLIC_API_URL;

function addressIn(build: string, configured: string): string | null {
  Object.assign(globalThis, { __DEV__: build === "development" });
  process.env.EXPO_PUBLIC_API_URL = configured;
  return serverAddress();
}

afterEach(() => addressIn("development", STAND_IN ?? ""));

test.each([
  "http://school.example",
  "http://127.0.0.1:8080",
  "school.example",
  "",
])("a release build refuses the server %j", (configured) =>
  expect(addressIn("release", configured)).toBeNull(),
);

test("a release build takes an https server, less a closing slash", () => {
  expect(addressIn("release", "https://school.example/")).toBe(
    "https://school.example",
  );
});

test("a development build may use plain http", () => {
  expect(addressIn("development", "http://127.0.0.1:8080")).toBe(
    "http://127.0.0.1:8080",
  );
});
