import { readFile } from "node:fs/promises";
import type { Locator, Page } from "playwright-core";

type Name = string | RegExp;

/** A part of the screen, searched as a user would: by role and by label. */
export class Region {
  constructor(readonly root: Locator) {}

  button(name: Name): Locator {
    return this.root.getByRole("button", { name, exact: true });
  }

  /** A row or a tile, by parts of what it says. */
  row(...parts: string[]): Locator {
    return parts
      .map((name) => this.root.getByRole("button", { name }))
      .reduce((all, one) => all.and(one));
  }

  field(name: string): Locator {
    return this.root
      .getByLabel(name, { exact: true })
      .and(this.root.locator("input:visible, textarea:visible"));
  }

  option(name: Name): Locator {
    return this.root
      .getByRole("radio", { name })
      .or(this.root.getByRole("checkbox", { name }));
  }

  chair(number: number): Locator {
    return this.option(new RegExp(`^Chair ${number}(,|$)`));
  }

  heading(name: Name): Locator {
    return this.root.getByRole("heading", { name, exact: true });
  }

  text(text: Name): Locator {
    return this.root
      .getByText(text)
      .and(this.root.locator(":visible:not([inert] *)"))
      .first();
  }

  picture(name: string): Locator {
    return this.root.getByRole("img", { name, exact: true });
  }

  alert(text: Name): Locator {
    return this.root.getByRole("alert").filter({ hasText: text });
  }

  tap(name: Name): Promise<void> {
    return this.button(name).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values))
      await this.field(name).fill(value);
  }

  group(name: string): Region {
    return new Region(this.root.getByRole("group", { name }));
  }

  get dialog(): Region {
    return new Region(this.root.page().getByRole("dialog").last());
  }

  /** Opens a filter or a field that lists its options, and takes one. */
  async choose(field: string, option: string): Promise<void> {
    // A list's filter may have the same name as a field of the form beside it.
    await this.row(`${field}: `).last().click();
    const search = this.dialog.field("Search by name");
    await this.dialog.heading(field).waitFor();
    if (await search.isVisible()) await search.fill(option);
    await this.dialog.option(option).click();
  }

  /** For a field that takes several people. */
  async chooseEach(
    field: string,
    ...people: { fullName: string }[]
  ): Promise<void> {
    await this.tap(new RegExp(`^${field}: `));
    for (const { fullName } of people) {
      await this.dialog.fill({ "Search by name": fullName });
      await this.dialog.option(fullName).click();
    }
    await this.dialog.tap("Done");
  }
}

export class App extends Region {
  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    super(page.locator("body"));
  }

  /** Follows a link, which loads the app afresh. */
  async visit(path: string): Promise<void> {
    await this.page.goto(new URL(path, `${this.serverUrl}/app/`).href);
  }

  /** As the browser's Forward button would, which spares loading the app again. */
  moveTo(path: string): Promise<void> {
    return this.page.evaluate(async (url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
      await new Promise((drawn) =>
        requestAnimationFrame(() => requestAnimationFrame(drawn)),
      );
    }, `/app/${path}`);
  }

  /** Waits until the screen has its data and has stopped moving. */
  async settled(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        document.getAnimations().length === 0 &&
        ![...document.querySelectorAll("[role=progressbar]")].some((bar) =>
          bar.checkVisibility(),
        ),
    );
  }

  /** Waits until the browser holds the app's files, and can start it offline. */
  async installed(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  /** With whatever count it carries, unless one is given. */
  tab(name: string, count?: number): Locator {
    return this.page.getByRole("tab", {
      name: count ? `${name}, ${count}` : new RegExp(`^${name}(, \\d+)?$`),
      exact: true,
    });
  }

  async chooseFiles(
    button: Locator,
    ...files: { name: string; mimeType: string; buffer: Buffer }[]
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      button.click(),
    ]);
    await chooser.setFiles(files);
  }

  /** The text of the file that a button saves. */
  async download(button: Locator): Promise<string> {
    const [file] = await Promise.all([
      this.page.waitForEvent("download"),
      button.click(),
    ]);
    return readFile(await file.path(), "utf8");
  }

  announcement(text: Name): Locator {
    return this.page.getByRole("status").filter({ hasText: text });
  }

  /** A figure over its label, such as "3 sessions to add". */
  figure(value: number, label: string): Locator {
    return this.text(new RegExp(`^${value}\\s*${label}$`));
  }

  /** Drags a finger sideways across the middle of the screen. */
  async swipe(direction: "left" | "right"): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    const device = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 8; step++) {
      const x = width / 2 + (step - 4) * (direction === "left" ? -25 : 25);
      await device.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x, y: height / 2 }],
      });
    }
    await device.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
  }
}
