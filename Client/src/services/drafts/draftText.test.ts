import { joined } from "./draftText";

const marks = { student: [], formId: "daily", sessionId: null };

test("keeping both joins the texts, and takes the scores that only the other device gave", () => {
  expect(
    joined(
      {
        ...marks,
        scores: { technique: "2", tact: "", asepsis: "0" },
        comment: "Here.",
      },
      {
        ...marks,
        scores: { technique: "5", tact: "3", asepsis: "1" },
        comment: "There.",
      },
    ),
  ).toEqual({
    ...marks,
    scores: { technique: "2", tact: "3", asepsis: "0" },
    comment: "Here.\n\nThere.",
  });
});

test("a text that holds the other is not doubled", () => {
  const [short, long] = [
    { title: "", body: "Start " },
    { title: "Named", body: "Start, and more" },
  ];
  expect(joined(short, long)).toEqual(long);
});
