import {
  addAttachment,
  readPhoto,
  removeAttachment,
  stagePhoto,
  sweepPhoto,
} from "../controllers/attachments/attachments";
import { attachmentView } from "../views/attachments";
import { type Handlers, viewerOf, write, writePlain } from "./handlers";

/** Files cannot join a transaction, so they are written before it and swept after it. */
export const photoHandlers: Pick<
  Handlers,
  "addAttachment" | "removeAttachment" | "getPicture" | "getThumbnail"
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
