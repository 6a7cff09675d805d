import { closuresRoutes } from "@studiolo/contract/closures/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { arrangeCover, previewCover } from "./arrangeCover";
import { closeStudio, previewClosure } from "./closeStudio";
import { listClosures } from "./listClosures";
import { listCover } from "./listCover";
import { reopenStudio } from "./reopenStudio";

export const closuresFeature: Feature = {
  handlers: [
    read(closuresRoutes.listClosures, listClosures),
    read(closuresRoutes.previewClosure, (context, _actor, range) => previewClosure(context, range)),
    write(closuresRoutes.closeStudio, closeStudio),
    write(closuresRoutes.reopenStudio, (tx, actor, { closureId }) => reopenStudio(tx, actor, closureId)),
    read(closuresRoutes.listCover, listCover),
    read(closuresRoutes.previewCover, (context, _actor, plan) => previewCover(context, plan)),
    write(closuresRoutes.arrangeCover, arrangeCover),
  ],
};
