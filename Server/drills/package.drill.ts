import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { delimiter, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { plainPicture } from "../test/support/files";
import { runCommand, startCommand, tempFolder } from "../test/support/process";
import { foundSchool } from "../test/support/runningSchool";
import { NOTES, ref } from "../test/support/school";

const CHECKOUT = fileURLToPath(new URL("../..", import.meta.url));
/** The Node programs to install and run with, listed as in PATH. */
const NODES = (process.env.DRILL_NODES ?? process.execPath).split(delimiter);

async function outputOf(command, args, options) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: CHECKOUT,
    maxBuffer: 2 ** 26,
    ...options,
  });
  return stdout.trim();
}

const SOURCES = {
  async "npm pack"() {
    const folder = await tempFolder();
    const packed = await outputOf("npm", [
      "pack",
      "--pack-destination",
      folder,
    ]);
    return join(folder, packed.split("\n").at(-1));
  },
  "git URL": async () =>
    `git+${pathToFileURL(CHECKOUT)}#${await outputOf("git", ["rev-parse", "HEAD"])}`,
};

/** Installs into an empty project, out of reach of the checkout's tools. Gives the settings that run it. */
async function install(source, node) {
  const cwd = await tempFolder();
  const PATH = [dirname(node), ...process.env.PATH.split(delimiter)]
    .filter((folder) => !folder.includes("node_modules"))
    .join(delimiter);
  const inherited = Object.entries(process.env).filter(
    ([name]) =>
      !/^(NODE_ENV|VITEST|npm_(package|lifecycle|config_local_prefix))/.test(
        name,
      ),
  );
  await writeFile(join(cwd, "package.json"), "{}");
  await outputOf("npm", ["install", "--no-audit", "--no-fund", source], {
    cwd,
    env: { ...Object.fromEntries(inherited), PATH },
  });
  return { PATH, program: [join(cwd, "node_modules", ".bin", "chairtime")] };
}

async function expectWebApp(origin) {
  const page = await (await fetch(origin)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)];
  expect(scripts).not.toEqual([]);
  for (const [, path] of scripts) {
    const { status, headers } = await fetch(new URL(path, origin));
    expect([status, headers.get("content-type")]).toEqual([
      200,
      expect.stringContaining("javascript"),
    ]);
  }
}

const cases = [];
for (const node of NODES)
  for (const source of Object.keys(SOURCES))
    cases.push([source, await outputOf(node, ["--version"]), node]);

test.for(cases)(
  "installed from %s, it runs the clinic loop on Node %s",
  async ([source, , node]) => {
    const installed = await install(await SOURCES[source](), node);
    const settings = { ...installed, DATA_DIR: await tempFolder() };
    const server = await startCommand(["serve"], settings);
    await expectWebApp(server.origin);

    const { preceptor, session, students } = await foundSchool(
      server,
      settings,
      1,
    );
    const [student] = students;
    const caseId = student.case.id;
    const { id } = await student.requestBooking({
      sessionId: session.id,
      caseId,
    });
    expect((await preceptor.approveBooking({ id })).status).toBe("approved");
    await student.addAttachment({
      ownerType: "case",
      ownerId: caseId,
      file: await plainPicture().jpeg().toBuffer(),
    });
    const entry = await student.logEntry({
      caseId,
      planStepId: student.case.planSteps[0].id,
      performedAt: new Date().toISOString(),
      notes: NOTES,
    });
    expect((await preceptor.approveEntry(ref(entry))).status).toBe("approved");
    const progress = await student.getProgress({ id: student.id });
    expect(progress.items).toContainEqual(
      expect.objectContaining({ category: "Restorative", approvedCount: 1 }),
    );

    const file = join(await tempFolder(), "school.tar");
    expect((await runCommand(["backup", file], settings)).exitCode).toBe(0);
    expect(await server.stop()).toBe(0);
    const restored = { ...installed, DATA_DIR: await tempFolder() };
    expect((await runCommand(["restore", file], restored)).exitCode).toBe(0);
    const { clientWith } = await startCommand(["serve"], restored);
    expect(
      await clientWith(student.token).getProgress({ id: student.id }),
    ).toEqual(progress);
  },
);
