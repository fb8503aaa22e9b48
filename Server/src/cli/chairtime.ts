#!/usr/bin/env node
import { program } from "commander";
import { VERSION } from "../config/paths";
import { loggable } from "../utils/loggable";
import { OperatorError } from "../utils/operatorError";
import { createSchoolCommand } from "./createSchool";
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
  .action(createSchoolCommand);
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
  console.error(
    error instanceof OperatorError ? error.message : loggable(error).stack,
  );
  process.exit(1);
}
