import {
  addAttachment,
  readPhoto,
  removeAttachment,
  stagePhoto,
  sweepPhoto,
} from "../controllers/attachments/attachments";
import { attachmentView } from "../views/attachments";
import { type Handlers, viewerOf, write, writePlain } from "./handlers";
import { deletePortfolioEntry } from "../controllers/portfolio/portfolio";
import { completeDeletion } from "../controllers/privacy/deletionRequests";
import { purgeDeleted } from "../controllers/privacy/purgeDeleted";
import { deletionView } from "../views/privacy";

/** Files cannot join a transaction, so they are written before it and swept after it. */
export const fileHandlers: Pick<
  Handlers,
  | "addAttachment"
  | "removeAttachment"
  | "getPicture"
  | "getThumbnail"
  | "deletePortfolioEntry"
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
  async deletePortfolioEntry(exchange) {
    for (const id of await writePlain(deletePortfolioEntry)(exchange))
      await sweepPhoto(exchange.services, id);
  },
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
