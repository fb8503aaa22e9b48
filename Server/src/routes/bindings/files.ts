import {
  addAttachment,
  readPhoto,
  removeAttachment,
  stagePhoto,
} from "../../controllers/attachments/attachments";
import { sweepPhoto } from "../../controllers/attachments/loosePhotos";
import type { Write } from "../../context";
import { deleteProcedureDraft } from "../../controllers/entries/procedureDrafts";
import { attachmentView } from "../../views/attachments";
import {
  type Handler,
  type Handlers,
  viewerOf,
  write,
  writePlain,
} from "../handlers";
import { deletePortfolioEntry } from "../../controllers/portfolio/portfolio";
import { completeDeletion } from "../../controllers/privacy/deletionRequests";
import { purgeDeleted } from "../../controllers/privacy/purgeDeleted";
import { deletionView } from "../../views/privacy";

function withItsPhotos<In>(
  deleteRecord: (write: Write, input: In) => Promise<string[]>,
): Handler<In, void> {
  return async (exchange) => {
    for (const id of await writePlain(deleteRecord)(exchange))
      await sweepPhoto(exchange.services, id);
  };
}

/** Files cannot join a transaction, so they are written before it and swept after it. */
export const fileHandlers: Pick<
  Handlers,
  | "addAttachment"
  | "removeAttachment"
  | "getPicture"
  | "getThumbnail"
  | "deletePortfolioEntry"
  | "deleteProcedureDraft"
  | "completeDeletion"
> = {
  async addAttachment(exchange) {
    const { services, input } = exchange;
    const photo = await stagePhoto(services, viewerOf(exchange), input);
    return write(
      (work) => addAttachment(work, input.body, photo),
      attachmentView,
    )(exchange).finally(() => sweepPhoto(services, photo.id));
  },
  async removeAttachment(exchange) {
    await writePlain(removeAttachment)(exchange);
    await sweepPhoto(exchange.services, exchange.input.id);
  },
  deletePortfolioEntry: withItsPhotos(deletePortfolioEntry),
  deleteProcedureDraft: withItsPhotos(deleteProcedureDraft),
  async completeDeletion(exchange) {
    const reply = await write(completeDeletion, deletionView)(exchange);
    await purgeDeleted(exchange.services);
    return reply;
  },
  getPicture: (exchange) =>
    readPhoto(
      exchange.services,
      viewerOf(exchange),
      exchange.input.id,
      "picture",
    ),
  getThumbnail: (exchange) =>
    readPhoto(
      exchange.services,
      viewerOf(exchange),
      exchange.input.id,
      "thumbnail",
    ),
};
