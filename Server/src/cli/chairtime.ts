#!/usr/bin/env node
import { program } from "commander";
import { VERSION } from "../config/paths";
import { explain } from "./explain";
import { backup, command } from "./operate";
import { restore } from "./restore";
import { serve, start } from "./serve";
import { standIn } from "./standIn";

program
  .name("chairtime")
  .description("Clinical education management for dental schools")
  .version(VERSION);
program
  .command("serve")
  .description("serve the API and the web app")
  .action(serve);
program
  .command("start")
  .description(
    "like serve, but give an empty embedded database a sample school",
  )
  .action(start);
program
  .command("create-school")
  .description("create a school and print its administrator's invitation link")
  .requiredOption("--name <name>", "the school's name")
  .requiredOption("--state <code>", "two-letter US state")
  .requiredOption("--timezone <zone>", "such as America/New_York")
  .requiredOption("--admin-name <name>", "the first administrator")
  .requiredOption("--admin-email <address>", "their e-mail address")
  .action(command("create-school"));
program
  .command("recover-admin")
  .description("print a sign-in link for an administrator who is locked out")
  .requiredOption("--email <address>", "the administrator's e-mail address")
  .action(command("recover-admin"));
program
  .command("backup <file>")
  .description("write every school's records and photos to one file")
  .option("--replace", "replace the file if it exists")
  .option("--skip-missing-photos", "go on where a photo's files are lost")
  .action(backup);
program
  .command("restore <file>")
  .description("fill an empty database from a backup")
  .action(restore);
program
  .command("stand-in")
  .description(
    "serve the sample school from memory, with switches that make requests fail",
  )
  .option("--lan", "let a phone on the local network connect, over plain HTTP")
  .option(
    "--password <password>",
    "the sample accounts' password (default: random)",
  )
  .action(standIn);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
