import { originOf, serverAddress } from "./serverAddress";

const STAND_IN = process.env.EXPO_PUBLIC_API_URL;

function addressIn(build: string, configured: string): string | null {
  Object.assign(globalThis, { __DEV__: build === "development" });
  process.env.EXPO_PUBLIC_API_URL = configured;
  return serverAddress();
}

afterEach(() => addressIn("development", STAND_IN ?? ""));

test.each(["http://school.example", "http://127.0.0.1:8080", ""])(
  "a release build refuses the server %j",
  (configured) => expect(addressIn("release", configured)).toBeNull(),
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

test.each([
  [" Chairtime.School.edu ", "https://chairtime.school.edu"],
  ["https://school.example:443/app/cases?x=1", "https://school.example"],
  ["school.example:8443", "https://school.example:8443"],
  ["https://school.example@other.example", null],
  ["https://school.example\\.other.example", null],
  ["https://sch\u043e\u043el.example", null],
  ["ftp://school.example", null],
  ["two words", null],
])("the address %j is read as %j", (typed, origin) =>
  expect(originOf(typed)).toBe(origin),
);
