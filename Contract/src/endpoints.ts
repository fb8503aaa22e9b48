import type { z } from "zod";
import { authEndpoints } from "./api/auth";
import { bookingEndpoints } from "./api/bookings";
import { caseEndpoints } from "./api/cases";
import { entryEndpoints } from "./api/entries";
import { homeEndpoints } from "./api/home";
import { peopleEndpoints } from "./api/people";
import { planningEndpoints } from "./api/planning";
import { reportEndpoints } from "./api/reports";
import { schoolEndpoints } from "./api/school";
import { sessionEndpoints } from "./api/sessions";
import { attachmentEndpoints } from "./api/attachments";
import { checkEndpoints } from "./api/checks";
import { importEndpoints } from "./api/imports";
import { planEndpoints } from "./api/plans";
import { progressEndpoints } from "./api/progress";
import { draftEndpoints } from "./api/drafts";
import { evaluationEndpoints } from "./api/evaluations";
import { portfolioEndpoints } from "./api/portfolio";
import { privacyEndpoints } from "./api/privacy";

export const endpointGroups = {
  "Sign-in": authEndpoints,
  People: peopleEndpoints,
  School: schoolEndpoints,
  Sessions: sessionEndpoints,
  Planning: planningEndpoints,
  Bookings: bookingEndpoints,
  Cases: caseEndpoints,
  Plans: planEndpoints,
  Photos: attachmentEndpoints,
  "Procedure entries": entryEndpoints,
  Checks: checkEndpoints,
  Progress: progressEndpoints,
  Evaluations: evaluationEndpoints,
  Portfolio: portfolioEndpoints,
  Drafts: draftEndpoints,
  Privacy: privacyEndpoints,
  Imports: importEndpoints,
  Home: homeEndpoints,
  Reports: reportEndpoints,
};

type Merged<Union> = (
  Union extends unknown ? (each: Union) => void : never
) extends (all: infer All) => void
  ? All
  : never;
export type Endpoints = Merged<
  (typeof endpointGroups)[keyof typeof endpointGroups]
>;
export type EndpointName = keyof Endpoints;

export const endpoints = Object.assign(
  {},
  ...Object.values(endpointGroups),
) as Endpoints;

type Part = "body" | "query" | "reply";
type Parsed<Name extends EndpointName, Key extends Part> =
  Endpoints[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;
type Unparsed<Name extends EndpointName, Key extends Part> =
  Endpoints[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.input<Schema>
    : undefined;

export type BodyOf<Name extends EndpointName> = Parsed<Name, "body">;
export type QueryOf<Name extends EndpointName> = Parsed<Name, "query">;
export type ReplyOf<Name extends EndpointName> = Endpoints[Name] extends {
  reply: `${infer Kind}/${string}`;
}
  ? Kind extends "image"
    ? Picture
    : string
  : Parsed<Name, "reply">;

export interface Picture {
  mime: string;
  bytes: Uint8Array;
}

/** A request as the server's controllers get it, after validation. */
export type Input<Name extends EndpointName> = Validated<
  BodyOf<Name>,
  QueryOf<Name>
>;

export interface Validated<Body, Query> {
  id: string;
  body: Body;
  query: Query;
  /** Empty unless the endpoint takes an upload. */
  file: Uint8Array;
}

/** A request as a client writes it. */
export type Call<Name extends EndpointName> = Name extends unknown
  ? CallOf<Name>
  : never;

type CallOf<Name extends EndpointName> =
  (Endpoints[Name]["route"] extends `${string}:id${string}`
    ? { id: string }
    : { id?: undefined }) &
    (Endpoints[Name] extends { body: unknown }
      ? { body: Unparsed<Name, "body"> }
      : { body?: undefined }) & { query?: Unparsed<Name, "query"> };
