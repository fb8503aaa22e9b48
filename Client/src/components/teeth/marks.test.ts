import { PERMANENT_TEETH, PRIMARY_TEETH } from "@chairtime/contract";
import { marksOf } from "./marks";

const planned = (site: string) => ({ site, done: false });
const done = (site: string) => ({ site, done: true });

test.each([
  ["3 MB", "right", "top"],
  ["14 MB", "left", "top"],
  ["19 MB", "left", "bottom"],
  ["30 MB", "right", "bottom"],
  ["8 DL", "left", "bottom"],
  ["24 DL", "right", "top"],
  ["E MF", "right", "top"],
  ["K MB", "left", "bottom"],
])(
  "%s is drawn at the %s and the %s, facing the patient",
  (site, one, other) => {
    expect(marksOf(site.split(" ")[0]!, [planned(site)])).toEqual({
      faces: { [one]: "planned", [other]: "planned" },
    });
  },
);

test("work on a whole tooth fills it, and marks no other", () => {
  const teeth = [...PERMANENT_TEETH, ...PRIMARY_TEETH];
  for (const tooth of teeth)
    for (const each of teeth)
      expect(Object.values(marksOf(each, [done(tooth)]).faces)).toEqual(
        each === tooth ? Array(5).fill("done") : [],
      );
});

test("planned work shows over finished work, in either order", () => {
  const steps = [done("14 MO"), planned("14 OD")];
  for (const order of [steps, [...steps].reverse()])
    expect(marksOf("14", order).faces).toEqual({
      left: "done",
      centre: "planned",
      right: "planned",
    });
});

test.each([
  ["UL", PERMANENT_TEETH.slice(8, 16)],
  ["LA", PERMANENT_TEETH.slice(16)],
])("work on the area %s marks its teeth alone", (site, teeth) => {
  expect(
    PERMANENT_TEETH.filter((tooth) => marksOf(tooth, [done(site)]).area),
  ).toEqual(teeth);
});

test.each([
  ["58", "8"],
  ["AS", "A"],
])("the extra tooth %s is marked beside tooth %s", (site, tooth) => {
  expect(marksOf(tooth, [planned(site)])).toEqual({
    faces: {},
    extra: "planned",
  });
});
